import { screen } from '@testing-library/react-native';
import { ComplaintScreen } from '../../../src/presentation/screens/help/ComplaintScreen';
import { expectShown } from '../account/support';
import { press, type } from '../plan/support';
import { backend, renderScreen } from '../support';
import { prepareHelp } from './support';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

beforeEach(prepareHelp);

const FIELD = 'What did you leave?';

const renderForm = (category = 'lost_item') =>
  renderScreen(ComplaintScreen, { params: { rideId: 'ride1', category } });

const sendDescription = async (text: string) => {
  await type(FIELD, text);
  await press('Send complaint');
};

const getSentKeys = () =>
  backend.callable('raiseComplaint').mock.calls.map(([{ complaintKey }]) => complaintKey);

test('an overcharge starts with both figures', async () => {
  await renderForm('overcharged');
  expect(
    screen.getByDisplayValue('The estimate was ₹150–170, but I was charged ₹235.'),
  ).toBeOnTheScreen();
});

test('a sent complaint gives way to Help', async () => {
  backend.callable('raiseComplaint').mockResolvedValue({ complaintId: 'complaint1' });
  const { navigated } = await renderForm();
  await sendDescription(' A blue bag ');
  expect(backend.callable('raiseComplaint').mock.lastCall[0]).toMatchObject({
    rideId: 'ride1',
    category: 'lost_item',
    description: 'A blue bag',
  });
  expect(navigated.mock.lastCall?.[0]).toMatchObject({ type: 'POP_TO', payload: { name: 'Help' } });
});

test.each([
  ['Describe what happened.', ' '],
  ['Use at most 1,000 characters.', 'a'.repeat(1001)],
])('invalid text is refused with "%s"', async (message, text) => {
  await renderForm();
  await sendDescription(text);
  expectShown(message);
  expect(getSentKeys()).toEqual([]);
});

test('a lost response keeps the text and says that the outcome is unknown', async () => {
  await renderForm();
  await sendDescription('A blue bag');
  expectShown(/may or may not have been sent/);
  expect(screen.getByDisplayValue('A blue bag')).toBeOnTheScreen();
});

test.each([
  ['the same text reuses its key', 'A blue bag', 1],
  ['edited text gets a new key', 'A red bag', 2],
])('on a retry, %s', async (_name, secondText, expectedKeyCount) => {
  await renderForm();
  await sendDescription('A blue bag');
  await sendDescription(secondText);
  expect(getSentKeys()).toHaveLength(2);
  expect(new Set(getSentKeys()).size).toBe(expectedKeyCount);
});
