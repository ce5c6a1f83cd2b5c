import { formatMonth, type Month } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, ListRow, Sheet, Text, Touchable } from '../../../shared/components/ui';
import { size, space } from '../../../shared/theme';

interface MonthPickerProps {
  months: Month[];
  value: Month;
  /** Shown under the month's name, inside the same touch target. */
  amount?: string;
  now: number;
  onChange: (month: Month) => void;
}

export const MonthPicker = ({
  months,
  value,
  amount,
  now,
  onChange,
}: MonthPickerProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const selectMonth = (month: Month): void => {
    closeSheet();
    onChange(month);
  };
  const monthName = formatMonth(value, now);
  return (
    <>
      <Touchable
        aria-label={[monthName, amount, 'change month'].filter(Boolean).join(', ')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.monthName}>
          <Text variant="small" color="secondary">
            {monthName}
          </Text>
          <Icon name="chevron-down" size={10} color="secondary" />
        </View>
        <Text variant="title" color={amount ? 'text' : 'secondary'}>
          {amount ?? '₹ –'}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet
          title="Choose a month"
          footer={<Button variant="outline" label="Cancel" onPress={closeSheet} />}
          onDismiss={closeSheet}
        >
          <View role="radiogroup" aria-label="Month">
            {months.map(month => (
              <ListRow
                key={month}
                role="radio"
                aria-checked={month === value}
                title={formatMonth(month, now)}
                titleColor={month === value ? 'primary' : 'text'}
                trailing={month === value && <Icon name="check" color="primary" />}
                onPress={() => selectMonth(month)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, justifyContent: 'center', minHeight: size.touch },
  monthName: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
