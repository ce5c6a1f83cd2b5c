import { screen } from '@testing-library/react-native';
import { runTransaction } from 'firebase/firestore';
import { SavedPlaceScreen } from '../../../src/presentation/screens/savedPlaces/SavedPlaceScreen';
import { backend, renderApp, renderScreen, setOnline } from '../support';
import {
  dragMapTo,
  found,
  openBengaluru,
  advanceTime,
  placePath,
  press,
  type,
  WORK,
} from './support';

const transact = jest.mocked(runTransaction);

beforeEach(async () => {
  transact.mockClear();
  await openBengaluru();
});

const fillIn = async (label: string) => {
  await renderApp();
  await press('Add a place');
  await type('Label', label);
  await press(/^Location:/);
  await type('Search for a place', 'Hebbal');
  await press(/^Hebbal/);
};

const save = async () => {
  await press('Save place');
  await advanceTime(1000);
};

test('an approximate place is saved under its own name, at the pin that the rider checked', async () => {
  const gate = { lat: 12.936, lng: 77.6245 };
  backend
    .callable('placeSearch')
    .mockResolvedValue({ places: [found('Hebbal', { approx: true })] });
  await fillIn(' home ');
  await dragMapTo(gate);
  await press('Confirm location');
  await save();

  expect(backend.read(placePath('home'))).toEqual({
    ...gate,
    kind: 'home',
    label: 'home',
    address: 'Hebbal, Bengaluru',
  });
  expect(screen.getByRole('button', { name: 'home' })).toBeOnTheScreen();
});

test('the form offers no second Work, names what is wrong, and asks before losing it', async () => {
  await backend.put(placePath('work'), WORK);
  await renderApp();
  await press('Add a place');
  expect(screen.getByRole('radio', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Work' })).toBeNull();

  await save();
  expect(screen.getByText('Enter a label.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where this place is.')).toBeOnTheScreen();
  await type('Label', 'x'.repeat(31));
  expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(31));
  await press('Back');
  await press('Discard');
  expect(screen.getByText('Where to?')).toBeOnTheScreen();
  expect(transact).not.toHaveBeenCalled();
});

test('a second place labelled Work is refused beside its label', async () => {
  await backend.put(placePath('work'), WORK);
  await fillIn('Work');
  await save();
  expect(transact).not.toHaveBeenCalled();
  expect(screen.getByText('Only your Work can have this label. Choose another.')).toBeOnTheScreen();
});

test('turning Work into Home leaves no Work behind', async () => {
  await backend.put(placePath('work'), WORK);
  await renderScreen(SavedPlaceScreen, { params: { place: { ...WORK, id: 'work' } } });
  await press('Home', 'radio');
  await save();
  expect(backend.read(placePath('home'))).toEqual({ ...WORK, kind: 'home', label: 'Home' });
  expect(backend.read(placePath('work'))).toBeUndefined();
});

test('saving offline says so at once and keeps the form', async () => {
  await fillIn('Gym');
  await setOnline(false);
  await press('Save place');

  expect(
    screen.getByText('Gym wasn’t saved. You were offline. Try again when you’re connected.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save place' })).not.toBeBusy();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  expect(transact).not.toHaveBeenCalled();
});
