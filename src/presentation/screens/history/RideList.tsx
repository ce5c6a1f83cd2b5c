import { MINUTE_MS, type Ride } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { useOnline } from '../../../infrastructure/connectivity';
import { dayBands, useHistoryInterrupted } from '../../../modules/history';
import { SkeletonRows, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { RideRow, RowDivider } from './RideRow';

const DayHeading = ({ day }: { day: string }): ReactElement => (
  <Layout level="2" style={styles.band}>
    <Text variant="smallStrong" color="secondary" role="heading">
      {day}
    </Text>
  </Layout>
);

const MoreToCome = (): ReactElement => {
  const online = useOnline();
  const interrupted = useHistoryInterrupted();
  return (
    <View style={styles.band}>
      {online && !interrupted ? (
        <SkeletonRows label="Loading older rides" count={2} />
      ) : (
        <Text variant="small" color="secondary" centred>
          Older rides will appear as soon as we can reach Kitna.
        </Text>
      )}
    </View>
  );
};

interface RideListProps {
  rides: Ride[];
  loadMore?: () => void;
}

export const RideList = ({ rides, loadMore }: RideListProps): ReactElement => {
  const now = useServerTime(MINUTE_MS);
  const bands = useMemo(() => dayBands(rides, now), [rides, now]);
  return (
    <SectionList
      testID="rides"
      sections={bands}
      renderSectionHeader={({ section }) => <DayHeading day={section.key} />}
      renderItem={({ item }) => <RideRow ride={item} now={now} />}
      ItemSeparatorComponent={RowDivider}
      ListFooterComponent={loadMore && MoreToCome}
      stickySectionHeadersEnabled
      // A day's band and its unseen footer count too, so this is about one tall screen.
      initialNumToRender={20}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
    />
  );
};

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.edge, paddingVertical: space.sm },
});
