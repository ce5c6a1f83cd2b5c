import { act, renderHook, screen } from '@testing-library/react-native';
import { useDriverNote } from '../../../src/modules/booking';
import { COMMUTE, INDIRANAGAR, northOf } from '../../functions/support/samples';
import { openBengaluru, placePath, type } from '../plan/support';
import { backend } from '../support';
import { BOOK, renderConfirm } from './renderConfirm';
import { press } from './support';

const NOTE = 'Gate 3, by the ATM';
const FIELD = 'Where to find you';
const HOME = { ...northOf(INDIRANAGAR, 40), kind: 'home', label: 'Home', address: 'Indiranagar' };

beforeEach(async () => {
  await openBengaluru();
  await backend.put(placePath('home'), HOME);
});

const saveNote = async text => {
  await press(/note for the driver/i);
  await type(FIELD, text);
  await press('Save');
};

const renderWithNote = async () => {
  await renderConfirm({ acceptsNote: true });
  await saveNote(NOTE);
};

/** Also resets the stores and hydrates them from storage, as a restart does. */
const reopenConfirm = (quoteFields = { acceptsNote: true }, trip = COMMUTE) => {
  screen.unmount();
  return renderConfirm(quoteFields, trip);
};

const bookAndGetNote = async () => {
  await press(BOOK);
  return backend.callable('bookRide').mock.lastCall[0].note;
};

test('is sent with the booking as one clean line', async () => {
  await renderConfirm({ acceptsNote: true });
  await saveNote('  Gate 3,\nby the  ATM ');
  expect(await bookAndGetNote()).toBe(NOTE);
});

test('over 120 characters is refused, and stays in the field', async () => {
  await renderConfirm({ acceptsNote: true });
  await saveNote('x'.repeat(121));
  expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('x'.repeat(121));
});

test('is neither offered nor sent where the partner cannot pass it on', async () => {
  await renderWithNote();
  await reopenConfirm({});
  expect(screen.queryByText('Note for the driver')).toBeNull();
  expect(await bookAndGetNote()).toBeUndefined();
});

test('is remembered for the saved place at the pickup', async () => {
  await renderWithNote();
  await reopenConfirm();
  expect(await bookAndGetNote()).toBe(NOTE);
});

test('is not used when that place is the drop', async () => {
  await renderWithNote();
  await reopenConfirm(undefined, { ...COMMUTE, pickup: COMMUTE.drop, drop: COMMUTE.pickup });
  expect(await bookAndGetNote()).toBeUndefined();
});

test('is forgotten once it is emptied', async () => {
  await renderWithNote();
  await saveNote('');
  await reopenConfirm();
  expect(await bookAndGetNote()).toBeUndefined();
});

test('stays when the place is renamed', async () => {
  await renderWithNote();
  await backend.put(placePath('home'), { ...HOME, label: 'Flat' });
  await reopenConfirm();
  expect(await bookAndGetNote()).toBe(NOTE);
});

test.each([
  ['deleted', undefined],
  ['moved', { ...HOME, lat: 13.05 }],
])('is gone once the place is %s, even if it is saved there again', async (_name, place) => {
  await renderWithNote();
  await backend.put(placePath('home'), place);
  await backend.put(placePath('home'), HOME);
  await reopenConfirm();
  expect(await bookAndGetNote()).toBeUndefined();
});

test.each([
  [100, NOTE],
  [200, ''],
])(
  'for a pickup that is not saved, the next Confirm %i m away has "%s"',
  (metres, expectedNote) => {
    const [, saveFirstNote] = renderHook(() => useDriverNote(COMMUTE.drop)).result.current;
    act(() => saveFirstNote(NOTE));
    const [note] = renderHook(() => useDriverNote(northOf(COMMUTE.drop, metres))).result.current;
    expect(note).toBe(expectedNote);
  },
);
