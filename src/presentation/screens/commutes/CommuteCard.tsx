import { resolveCommute, type Commute, type ResolvedCommute, type SavedPlace } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSchedule } from '../../../modules/commutes';
import { SAVED_ICONS } from '../../../shared/components/places/placeIcons';
import { Icon, Text, Touchable } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';
import { radius, space, useTheme } from '../../../shared/theme';
import { CommuteStatsRow } from './CommuteStatsRow';
import { NextDeparture } from './NextDeparture';

const MISSING_PLACE_TITLE = 'Choose this commute’s places again';

const CommuteTitle = ({ commute }: { commute: ResolvedCommute }): ReactElement => (
  <View style={styles.title}>
    <Text variant="strong">{commute.from.label}</Text>
    <Icon
      name={commute.returnMinute === null ? 'arrow-right' : 'arrow-right-arrow-left'}
      size={12}
    />
    <Text variant="strong">{commute.to.label}</Text>
  </View>
);

interface CommuteCardProps {
  commute: Commute;
  places: SavedPlace[];
}

export const CommuteCard = ({ commute, places }: CommuteCardProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const resolved = resolveCommute(commute, places);
  const schedule = formatSchedule(commute);
  const label = resolved
    ? `Edit commute: ${resolved.from.label}, ${resolved.to.label}`
    : MISSING_PLACE_TITLE;
  return (
    <View testID="commute" style={[styles.card, { borderColor: colors.line }]}>
      <Touchable
        aria-label={`${label}, ${schedule}`}
        onPress={() => navigation.navigate('Commute', { commute })}
        style={styles.header}
      >
        {resolved ? (
          <Icon fixedWidth name={SAVED_ICONS[resolved.to.kind]} color="primary" />
        ) : (
          <Icon fixedWidth name="triangle-exclamation" color="warning" />
        )}
        <View style={styles.content}>
          {resolved ? <CommuteTitle commute={resolved} /> : <Text variant="strong">{label}</Text>}
          <Text variant="small" color="secondary">
            {schedule}
          </Text>
        </View>
        <Icon name="chevron-right" size={13} color="secondary" />
      </Touchable>
      {resolved && <CommuteStatsRow commute={resolved} />}
      {resolved && <NextDeparture commute={resolved} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderWidth: 1, borderRadius: radius.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  content: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
