import type { PricedQuote } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLastPaymentMethod } from '../../../modules/rides';
import { ListRow, SectionLabel, Text } from '../../../shared/components/ui';
import { radius, space, useTheme } from '../../../shared/theme';

/** The rider's choice, else the last one with this partner, while the partner still takes it. */
export const usePaymentChoice = (quote: PricedQuote): [string, (method: string) => void] => {
  const [chosen, choose] = useState<string>();
  const lastUsed = useLastPaymentMethod(quote.partnerId);
  const offered = quote.paymentMethods;
  const preferred = [chosen, lastUsed].find(method => method && offered.includes(method));
  return [preferred ?? offered[0] ?? '', choose];
};

interface PaymentPickerProps {
  quote: PricedQuote;
  value: string;
  disabled?: boolean;
  onChange: (method: string) => void;
}

export const PaymentPicker = ({
  quote,
  value,
  disabled,
  onChange,
}: PaymentPickerProps): ReactElement => {
  const { colors } = useTheme();
  const label = `Pay ${quote.partnerName} with`;
  const on = { borderWidth: 7, borderColor: colors.primary };
  const off = { borderWidth: 2, borderColor: colors.disabled };
  return (
    <View style={styles.picker}>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label}>
        {quote.paymentMethods.map(method => (
          <ListRow
            key={method}
            role="radio"
            aria-label={method}
            aria-checked={method === value}
            icon={method.toLowerCase() === 'cash' ? 'money-bill-wave' : 'wallet'}
            title={method}
            trailing={<View style={[styles.dot, method === value ? on : off]} />}
            disabled={disabled}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary">
        You pay the partner directly. Tolls and parking may be extra.
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: space.xs, marginTop: space.xs },
  dot: { width: 22, height: 22, borderRadius: radius.round },
});
