import { SORT_ORDERS, type SortOrder } from '@kitna/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../shared/components/ui';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { space } from '../../../shared/theme';

const SORT_NAMES: Record<SortOrder, string> = {
  cheapest: 'Cheapest',
  fastest: 'Fastest',
  bestValue: 'Best value',
};

interface ListControlsProps {
  order: SortOrder;
  filterCount: number;
  onChangeOrder: (order: SortOrder) => void;
  onOpenFilters: () => void;
}

// Memoized, like the tabs and the rows, because `Fares` re-renders for every quotes chunk.
export const ListControls = memo(function ListControls({
  order,
  filterCount,
  onChangeOrder,
  onOpenFilters,
}: ListControlsProps): ReactElement {
  const columnGap = useNarrowScreen() ? space.xs : space.sm;
  const hasFilters = filterCount > 0;
  return (
    <View style={[styles.row, { columnGap }]}>
      <View role="radiogroup" aria-label="Sort by" style={[styles.sorts, { columnGap }]}>
        {SORT_ORDERS.map(option => (
          <Chip
            key={option}
            grows
            label={SORT_NAMES[option]}
            selected={option === order}
            onPress={() => onChangeOrder(option)}
          />
        ))}
      </View>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={hasFilters ? `Filters, ${filterCount} on` : 'Filters'}
        icon="sliders"
        label={hasFilters ? String(filterCount) : undefined}
        selected={hasFilters}
        onPress={onOpenFilters}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  sorts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
