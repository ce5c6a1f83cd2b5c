import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RIDE_LIST_NAMES, useRideLists, type RideListName } from '../../../modules/rides';
import { NotLoaded } from '../../../shared/components/connection/NotLoaded';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { Button, Chip, EmptyState, Screen } from '../../../shared/components/ui';
import { MenuButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation } from '../../../shared/navigation/params';
import { space } from '../../../shared/theme';
import { MonthCard } from './MonthCard';
import { RideList } from './RideList';

const LABELS = { upcoming: 'Upcoming', completed: 'Completed', cancelled: 'Cancelled' };

const EMPTY_STATES = {
  all: {
    title: 'No rides yet',
    message: 'Rides you book will show up here, whichever partner they are with.',
  },
  upcoming: {
    title: 'No upcoming rides',
    message: 'Rides that are scheduled or under way show up here.',
  },
  completed: { title: 'No completed rides', message: 'Rides show up here with their final fare.' },
  cancelled: {
    title: 'No cancelled rides',
    message: 'Rides that were called off or found no driver show up here.',
  },
};

const NoRides = ({ listName }: { listName: keyof typeof EMPTY_STATES }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState vehicle="auto" {...EMPTY_STATES[listName]}>
      <Button label="Book a ride" onPress={() => navigation.navigate('Menu', { screen: 'Home' })} />
    </EmptyState>
  );
};

interface FiltersProps {
  value: RideListName;
  onChange: (filter: RideListName) => void;
}

const Filters = ({ value, onChange }: FiltersProps): ReactElement => (
  <View role="radiogroup" aria-label="Which rides" style={styles.filters}>
    {RIDE_LIST_NAMES.map(filter => (
      <Chip
        key={filter}
        grows
        label={LABELS[filter]}
        selected={filter === value}
        onPress={() => onChange(filter)}
      />
    ))}
  </View>
);

export const HistoryScreen = (): ReactElement => {
  const history = useRideLists();
  const [selectedFilter, setSelectedFilter] = useState<RideListName>();
  const hasNoRides = RIDE_LIST_NAMES.every(listName => history[listName].rides?.length === 0);
  const filter =
    selectedFilter ??
    RIDE_LIST_NAMES.find(listName => history[listName].rides?.length) ??
    'completed';
  const { rides, status, loadMore } = history[filter];
  return (
    <Screen title="Your rides" leading={<MenuButton />}>
      <View style={styles.top}>
        <OfflineBanner status={status} consequence="Showing the rides saved on this phone." />
        {!hasNoRides && <Filters value={filter} onChange={setSelectedFilter} />}
      </View>
      {!rides && (
        <View style={styles.waiting}>
          <NotLoaded what="your rides" status={status} />
        </View>
      )}
      {rides?.length === 0 && <NoRides listName={hasNoRides ? 'all' : filter} />}
      {rides?.length ? (
        <RideList
          key={filter}
          rides={rides}
          status={status}
          loadMore={loadMore}
          header={filter === 'completed' ? <MonthCard listedRides={rides} /> : undefined}
        />
      ) : null}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  top: { gap: space.xs, paddingHorizontal: space.edge, paddingBottom: space.sm },
  waiting: { flex: 1, paddingHorizontal: space.edge },
});
