import type { PricedQuote } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuoteFilters } from '../../../modules/quotes';
import { useLastPaymentMethod } from '../../../modules/rides';
import { Chip, SectionLabel } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

/** Returns the first that `quote` takes of: the selected method, the last used and the filter's. */
export const usePaymentChoice = (quote: PricedQuote): [string, (method: string) => void] => {
  const { partnerId, paymentMethods } = quote;
  const [selectedMethod, selectMethod] = useState<string>();
  const lastUsedMethod = useLastPaymentMethod(partnerId);
  const filterMethod = useQuoteFilters().paymentMethod;
  const preferredMethod = [selectedMethod, lastUsedMethod, filterMethod].find(
    method => method && paymentMethods.includes(method),
  );
  return [preferredMethod ?? paymentMethods[0] ?? '', selectMethod];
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
