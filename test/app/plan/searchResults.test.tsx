import { screen } from '@testing-library/react-native';
import { backend, renderApp } from '../support';
import { comparedTrip, found, openBengaluru, press, type } from './support';

const SHORT_LINK = 'https://maps.app.goo.gl/abc123';
const HINT = 'Paste the address instead.';

const createTerminal = (number: number) =>
  found(`Terminal ${number}`, { kind: 'airport_terminal', address: 'Kempegowda Airport' });

const searchWithReply = async (text: string, reply: object) => {
  backend.callable('placeSearch').mockResolvedValue(reply);
  await type('Drop', text);
};

beforeEach(async () => {
  await openBengaluru();
  await renderApp();
  await press('Where to?');
});

test('the field takes an address of 500 characters', async () => {
  const text = 'Koramangala'.padStart(500, 'Flat 4, ');
  await type('Drop', text);

  expect(screen.getByLabelText('Drop')).toHaveProp('maxLength', 500);
  expect(backend.callable('placeSearch').mock.lastCall?.[0]).toMatchObject({ text });
});

test('only an approximate place is marked approximate', async () => {
  await searchWithReply('Manyata', {
    places: [found('Manyata Tech Park', { approx: true }), found('Manyata Residency')],
  });

  expect(screen.getByRole('button', { name: /^Manyata Tech/ })).toHaveTextContent(/Approx\./);
  expect(screen.getByRole('button', { name: /^Manyata Res/ })).not.toHaveTextContent(/Approx/);
});

test('an airport with several terminals asks which, and compares the chosen one', async () => {
  await searchWithReply('airport', { places: [createTerminal(1), createTerminal(2)] });
  expect(screen.getByText('Which terminal?')).toBeOnTheScreen();

  await press(/^Terminal 2/);
  expect(comparedTrip()).toMatchObject({ drop: { name: 'Terminal 2' } });
});

test('a named terminal asks nothing', async () => {
  await searchWithReply('terminal 2', { places: [createTerminal(2), found('Terminal Road')] });
  expect(screen.queryByText('Which terminal?')).toBeNull();
});

test('a search that finds nothing offers the pin', async () => {
  await searchWithReply('zxqv', { places: [] });
  await press('Drop a pin');
  expect(screen.getByText('Pin your drop')).toBeOnTheScreen();
});

test('a short link gets the sentence that says what to paste instead', async () => {
  await searchWithReply(SHORT_LINK, { places: [], hint: HINT });
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test('a name shared with a short link gets both its results and the sentence', async () => {
  await searchWithReply(`Orion ${SHORT_LINK}`, { places: [found('Orion Mall')], hint: HINT });

  expect(screen.getByText(HINT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Orion Mall/ })).toBeOnTheScreen();
});
