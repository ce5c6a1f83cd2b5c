import { DAY_MS, MINUTE_MS, toIso, type Complaint } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HelpScreen } from '../../../src/presentation/screens/help/HelpScreen';
import { expectShown, NINE_IST } from '../account/support';
import { button } from '../booking/support';
import { advanceTime, press } from '../plan/support';
import { backend, refusal, renderScreen, setOnline } from '../support';
import { prepareHelp, SENT_AT, storeComplaint, storeCompletedRide, storeSupport } from './support';

beforeEach(prepareHelp);

const renderHelp = () => renderScreen(HelpScreen, { params: { rideId: 'ride1' } });

const getDecisions = () =>
  backend.callable('decideComplaint').mock.calls.map(([{ decision }]) => decision);

const SENT = {
  status: 'sent',
  timeline: [{ type: 'sent', at: SENT_AT }],
  answerDueAt: toIso(NINE_IST + MINUTE_MS),
} satisfies Partial<Complaint>;

const ANSWERED = {
  status: 'answered',
  timeline: [...SENT.timeline, { type: 'answer', at: SENT_AT, refund: 65, message: 'Sorry.' }],
} satisfies Partial<Complaint>;

describe('support contacts', () => {
  test('the phone row dials the support line, even offline', async () => {
    const { services } = await renderHelp();
    await setOnline(false);
    await press(/Call Neem Cabs/);
    expect(services.dial).toHaveBeenCalledWith('08040001234');
  });

  test.each([
    [/Email Neem Cabs/, 'mailto:help@neem.example?subject=Help%20with%20booking%20NEE-20%2631'],
    [/Open their help page/, 'https://neem.example/help'],
  ])('%s opens %s', async (name, url) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderHelp();
    await press(name);
    expect(openURL).toHaveBeenLastCalledWith(url);
  });

  test('a phone with no mail app is given the address', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await renderHelp();
    await press(/Email Neem Cabs/);
    expectShown(/Write to help@neem.example/);
  });

  test.each<[string, Partial<Complaint>, RegExp]>([
    ['come first if delivery is overdue', { updatedAt: SENT_AT }, /Call/],
    ['come first if the answer is overdue', { ...SENT, answerDueAt: SENT_AT }, /Call/],
    [
      'come first if the partner has a question',
      { ...SENT, timeline: [{ type: 'question', at: SENT_AT }] },
      /Call/,
    ],
    ['follow the categories while an answer is not due yet', SENT, /I felt unsafe/],
  ])('%s', async (_, fields, expectedName) => {
    await storeComplaint(fields);
    await renderHelp();
    const [firstRow] = screen.getAllByRole('button', { name: /Call Neem Cabs|I felt unsafe/ });
    expect(firstRow).toHaveAccessibleName(expectedName);
  });

  test('a partner with none says so', async () => {
    await storeSupport(undefined);
    await renderHelp();
    expectShown('Kitna has no support contact for Neem Cabs.');
  });
});

describe('the categories', () => {
  test('are replaced by the reason if the partner takes no complaints', async () => {
    backend.callable('getHelpOptions').mockResolvedValue({ takesComplaints: false });
    await renderHelp();
    expectShown('This partner takes no complaints through Kitna.');
    expect(screen.queryByText('I felt unsafe')).toBeNull();
  });

  test('are replaced by the reason 31 days after the ride', async () => {
    await storeCompletedRide({ endedAt: toIso(NINE_IST - 31 * DAY_MS) });
    await renderHelp();
    expectShown('Complaints can be made for 30 days after a ride.');
    expect(screen.queryByText('I felt unsafe')).toBeNull();
  });

  test('can be loaded again after a failure', async () => {
    backend.callable('getHelpOptions').mockRejectedValueOnce(new Error('No response'));
    await renderHelp();
    await press('Try again');
    expectShown('I felt unsafe');
  });

  test('leave out one that has an open complaint', async () => {
    await storeComplaint();
    await renderHelp();
    expect(screen.queryByRole('button', { name: /charged too much/ })).toBeNull();
  });
});

describe('a complaint', () => {
  test.each<[Partial<Complaint>, string[]]>([
    [{}, ['Sending', 'Sending to Neem Cabs…']],
    [{ updatedAt: SENT_AT }, ['Not confirmed', 'Neem Cabs has not confirmed getting it']],
    [SENT, ['Sent', 'Sent to Neem Cabs', 'Waiting for an answer']],
    [ANSWERED, ['Answered', 'Neem Cabs offers a ₹65 refund', 'Sorry.']],
    [{ ...ANSWERED, status: 'resolved' }, ['Resolved']],
  ])('shows its state (%#)', async (fields, texts) => {
    await storeComplaint(fields);
    await renderHelp();
    expectShown(...texts);
  });

  test('becomes overdue while the screen is open, and can then be escalated', async () => {
    await storeComplaint(SENT);
    await renderHelp();
    await advanceTime(2 * MINUTE_MS);
    expectShown('The answer is overdue');
    expect(button('Escalate')).toBeEnabled();
  });

  test.each([
    ['Accept', 'accept'],
    ['Not resolved', 'escalate'],
  ])('sends "%s" as %s', async (label, decision) => {
    await storeComplaint(ANSWERED);
    await renderHelp();
    await press(label);
    expect(getDecisions()).toEqual([decision]);
  });

  test('is closed only after a question once it has been escalated', async () => {
    const timeline = [{ type: 'escalate', at: SENT_AT } as const, ...ANSWERED.timeline];
    await storeComplaint({ ...ANSWERED, timeline });
    await renderHelp();
    await press('Not resolved');
    expect(getDecisions()).toEqual([]);
    await press('Close complaint');
    expect(getDecisions()).toEqual(['close']);
  });

  test('shows why a decision failed', async () => {
    backend.callable('decideComplaint').mockRejectedValue(refusal('rate_limited'));
    await storeComplaint(ANSWERED);
    await renderHelp();
    await press('Accept');
    expectShown(/Your reply wasn’t sent/);
  });

  test('cannot be accepted offline', async () => {
    await storeComplaint(ANSWERED);
    await renderHelp();
    await setOnline(false);
    expect(button('Accept')).toBeDisabled();
  });
});

test('SOS stays in view during the ride', async () => {
  await storeCompletedRide({ status: 'on_trip', endedAt: undefined });
  await renderHelp();
  expect(button('SOS')).toBeOnTheScreen();
});
