import { REMINDER_LEADS_MIN, type CommuteFields } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

const LABEL = 'Remind me before';

interface ReminderFieldProps {
  value: CommuteFields['reminderLeadMin'];
  onChange: (leadMin: CommuteFields['reminderLeadMin']) => void;
}

export const ReminderField = ({ value, onChange }: ReminderFieldProps): ReactElement => (
  <View>
    <Text variant="smallStrong" color="secondary">
      {LABEL}
    </Text>
    <View role="radiogroup" aria-label={LABEL} style={styles.options}>
      {[null, ...REMINDER_LEADS_MIN].map(leadMin => (
        <Chip
          key={String(leadMin)}
          label={leadMin === null ? 'Off' : `${leadMin} min`}
          selected={leadMin === value}
          onPress={() => onChange(leadMin)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
