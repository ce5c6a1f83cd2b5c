import { screen } from '@testing-library/react-native';
import { usePlacesStore } from '../../../src/modules/places/usePlacesStore';
import { SavedPlaceScreen } from '../../../src/presentation/screens/savedPlaces/SavedPlaceScreen';
import { SavedPlacesScreen } from '../../../src/presentation/screens/savedPlaces/SavedPlacesScreen';
import { expectShown } from '../account/support';
import { button } from '../booking/support';
import { loseCommitResponses, resetConnection } from '../data/support';
import { backend, renderScreen, setOnline } from '../support';
import { openBengaluru, placePath, press, type, WORK } from './support';

const GYM = { kind: 'custom', label: 'Gym', lat: 12.9, lng: 77.6, address: 'Ejipura' };
const POOL = { kind: 'custom', label: 'Pool', lat: 13.1, lng: 77.5, address: 'Yelahanka' };
const HEBBAL = { lat: 12.9352, lng: 77.6245, address: 'Hebbal, Bengaluru' };
const LIMIT_MESSAGE = /You can save 50 places: Home, Work and 48 others/;

beforeEach(openBengaluru);

const storeCustomPlaces = async (count: number, idPrefix = '') => {
  for (let number = 1; number <= count; number++)
    await backend.put(placePath(`${idPrefix}${number}`), { ...GYM, label: `Place ${number}` });
};

const openPlace = async (id: string, fields: object) => {
  await backend.put(placePath(id), fields);
  await renderScreen(SavedPlaceScreen, { params: { place: { ...fields, id } } });
};

const chooseHebbal = async () => {
  await press(/^Location:/);
  await type('Search for a place', 'Hebbal');
  await press(/^Hebbal/);
};

const fillNewPlace = async (label: string) => {
  await renderScreen(SavedPlaceScreen, { params: {} });
  await type('Label', label);
  await chooseHebbal();
};

const countListedPlaces = () => screen.getAllByLabelText(/^Edit /).length;

describe('with a second phone', () => {
  test('a rename keeps the other phone’s move', async () => {
    await openPlace('work', WORK);
    await backend.put(placePath('work'), { ...WORK, ...HEBBAL });
    await type('Label', 'Office');
    await press('Save place');
    expect(backend.read(placePath('work'))).toEqual({ ...WORK, ...HEBBAL, label: 'Office' });
  });

  test('a move keeps the other phone’s rename', async () => {
    await openPlace('work', WORK);
    await backend.put(placePath('work'), { ...WORK, label: 'Office' });
    await chooseHebbal();
    await press('Save place');
    expect(backend.read(placePath('work'))).toEqual({ ...WORK, ...HEBBAL, label: 'Office' });
  });

  test('a new place does not overwrite one that the other phone has added', async () => {
    await fillNewPlace('Gym');
    await backend.put(placePath('1'), POOL);
    await press('Save place');
    expect(['1', '2'].map(id => backend.read(placePath(id))?.label)).toEqual(['Pool', 'Gym']);
  });

  test('an edit does not overwrite a place that has reused the id', async () => {
    await openPlace('1', GYM);
    await backend.put(placePath('1'), POOL);
    await type('Label', 'Club');
    await press('Save place');
    expect(['1', '2'].map(id => backend.read(placePath(id))?.label)).toEqual(['Pool', 'Club']);
  });

  test('a deletion spares a place that has reused the id', async () => {
    await openPlace('1', GYM);
    await backend.put(placePath('1'), POOL);
    await press('Delete place');
    await press('Delete');
    expect(backend.read(placePath('1'))).toEqual(POOL);
  });
});

describe('when the commit’s response is lost', () => {
  beforeEach(() => loseCommitResponses(resetConnection));

  test('a new place is saved once', async () => {
    await fillNewPlace('Gym');
    await press('Save place');
    expect(usePlacesStore.getState().savedPlaces).toEqual([{ ...GYM, ...HEBBAL, id: '1' }]);
  });

  test('a place that is both renamed and moved is not duplicated', async () => {
    await openPlace('1', POOL);
    await type('Label', 'Gym');
    await chooseHebbal();
    await press('Save place');
    expect(usePlacesStore.getState().savedPlaces).toEqual([{ ...GYM, ...HEBBAL, id: '1' }]);
  });
});

test('Work cannot be labelled Home', async () => {
  await openPlace('work', WORK);
  await type('Label', 'HOME');
  await press('Save place');
  expectShown('Only your Home can have this label. Choose another.');
});

test('Add a place is disabled offline', async () => {
  await renderScreen(SavedPlacesScreen);
  await setOnline(false);
  expect(button('Add a place')).toBeDisabled();
});

describe('at the limit', () => {
  test('the list states the limit instead of offering another place', async () => {
    await storeCustomPlaces(48);
    await renderScreen(SavedPlacesScreen);
    expectShown(LIMIT_MESSAGE);
    expect(screen.queryByText('Add a place')).toBeNull();
  });

  test('a form that was opened earlier is refused with the limit', async () => {
    await fillNewPlace('Gym');
    await storeCustomPlaces(48);
    await press('Save place');
    expectShown(LIMIT_MESSAGE);
  });
});

describe('an account with 71 places from version 1.1.0', () => {
  beforeEach(async () => {
    await storeCustomPlaces(70, 'random');
    await backend.put(placePath('work'), WORK);
  });

  test('reads a bounded page at launch', async () => {
    await renderScreen(SavedPlacesScreen);
    expect(countListedPlaces()).toBe(51);
  });

  test('has Work in that page', async () => {
    await renderScreen(SavedPlacesScreen);
    expect(screen.getByLabelText(/^Edit Work/)).toBeOnTheScreen();
  });

  test('shows every place on request', async () => {
    await renderScreen(SavedPlacesScreen);
    await press('Show more places');
    expect(countListedPlaces()).toBe(71);
  });

  test('can edit a place under its old id', async () => {
    await openPlace('random70', GYM);
    await type('Label', 'Club');
    await press('Save place');
    expect(backend.read(placePath('random70'))?.label).toBe('Club');
  });
});
