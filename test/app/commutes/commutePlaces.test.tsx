import { screen } from '@testing-library/react-native';
import { savePlace } from '../../../src/modules/places/placesApi';
import { CommutesScreen } from '../../../src/presentation/screens/commutes/CommutesScreen';
import { SavedPlaceScreen } from '../../../src/presentation/screens/savedPlaces/SavedPlaceScreen';
import { COMMUTE_DOCUMENT, GYM, WORK } from '../../core/commuteSamples';
import { expectShown, go, startAt } from '../account/support';
import { comparedTrip, press, type } from '../plan/support';
import { renderScreen } from '../support';
import { getRouteName, readCommute, setUpCommuter, storeCommute, storePlace } from './support';

beforeEach(setUpCommuter);

const renderWork = () =>
  renderScreen(SavedPlaceScreen, { params: { place: { ...WORK, id: 'work' } } });

describe('a commute', () => {
  beforeEach(() => storeCommute());

  test('follows a place that moves', async () => {
    await renderScreen(CommutesScreen);
    await storePlace('work', { ...WORK, lat: 12.98, address: 'Whitefield' });
    await press('Book ahead');
    expect(comparedTrip().drop).toMatchObject({ lat: 12.98, address: 'Whitefield' });
  });

  test('follows a place whose id changes with its kind', async () => {
    await renderWork();
    await press('Other', 'radio');
    await type('Label', 'Old office');
    await press('Save place');
    expect(readCommute()).toEqual({ ...COMMUTE_DOCUMENT, toPlaceId: '2' });
  });

  test('is named before its place is deleted', async () => {
    await renderWork();
    await press('Delete place');
    expectShown('Your commute from Home to Work uses this place, and will be deleted too.');
  });

  test('is deleted with its place, and other commutes stay', async () => {
    await storeCommute({ toPlaceId: '1' }, '2');
    await renderWork();
    await press('Delete place');
    await press('Delete');
    expect([readCommute('1'), readCommute('2')]).toEqual([
      undefined,
      { ...COMMUTE_DOCUMENT, toPlaceId: '1' },
    ]);
  });

  test('does not adopt a new place with the id of one that version 1.1.0 deleted', async () => {
    await storeCommute({ toPlaceId: '1' });
    await storePlace('1', undefined);
    await renderScreen(() => null);
    const place = await savePlace({ fields: { ...GYM, label: 'Pool' }, knownPlaces: [] });
    expect([place.id, readCommute()]).toEqual(['1', undefined]);
  });
});

describe('saving Work after Home', () => {
  beforeEach(() => storePlace('work', undefined));

  const addWork = async () => {
    await go(/Add Work/);
    await type('Search for a place', 'Hebbal');
    await press(/^Hebbal/);
    await go('Save place');
  };

  test('offers a commute between them', async () => {
    await startAt('Saved places');
    await addWork();
    await go('Set up my commute');
    await go('Save');
    expect(readCommute()).toEqual({ ...COMMUTE_DOCUMENT, createdAt: expect.any(String) });
  });

  test('returns to the list if the offer is declined', async () => {
    await startAt('Saved places');
    await addWork();
    await go('Not now');
    expect(getRouteName()).toBe('SavedPlaces');
  });

  test('from a commute’s form returns to its choice of places', async () => {
    await startAt('Commutes');
    await go('Add a commute');
    await press(/^To:/);
    await addWork();
    expect(screen.getByRole('radio', { name: /^Work, Hebbal/ })).toBeOnTheScreen();
  });
});
