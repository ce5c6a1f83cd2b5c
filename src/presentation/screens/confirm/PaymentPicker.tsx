import type { PricedQuote } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLastPaymentMethod } from '../../../modules/rides';
import { Chip, SectionLabel } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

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
  const label = `Pay ${quote.partnerName} with`;
  return (
    <View style={styles.picker}>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.methods}>
        {quote.paymentMethods.map(method => (
          <Chip
            key={method}
            label={method}
            selected={method === value}
            disabled={disabled}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  methods: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.sm },
});
