import { MINUTE_MS, type Ride } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { useOnline } from '../../../infrastructure/connectivity';
import { isDisconnected, type LiveStatus } from '../../../infrastructure/liveQuery';
import { groupRidesByDay } from '../../../modules/history';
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

const NextPagePlaceholder = ({ status }: { status: LiveStatus }): ReactElement => {
  const online = useOnline();
  return (
    <View style={styles.band}>
      {online && !isDisconnected(status) ? (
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
  status: LiveStatus;
  loadMore?: () => void;
  /** Scrolls with the list. */
  header?: ReactElement;
}

export const RideList = ({ rides, status, loadMore, header }: RideListProps): ReactElement => {
  const now = useServerTime(MINUTE_MS);
  const sections = useMemo(() => groupRidesByDay(rides, now), [rides, now]);
  return (
    <SectionList
      testID="rides"
      sections={sections}
      renderSectionHeader={({ section }) => <DayHeading day={section.key} />}
      renderItem={({ item }) => <RideRow ride={item} now={now} />}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={header}
      ListFooterComponent={loadMore && <NextPagePlaceholder status={status} />}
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
