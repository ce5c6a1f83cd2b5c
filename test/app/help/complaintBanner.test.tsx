import { MINUTE_MS, toIso, type Complaint } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { expectShown, go } from '../account/support';
import { backend, renderApp } from '../support';
import { advanceTime, press } from '../support/actions';
import { prepareHelp, SENT_AT, storeComplaint } from './support';

const ANSWERED: Partial<Complaint> = {
  status: 'answered',
  timeline: [{ type: 'answer', at: SENT_AT, refund: 65 }],
  updatedAt: SENT_AT,
};

const queryBanner = () => screen.queryByText(/your complaint\.$/);

beforeEach(async () => {
  await prepareHelp();
  await renderApp();
});

test.each<[string, Partial<Complaint>]>([
  ['has answered', ANSWERED],
  ['has a question about', { status: 'sent', timeline: [{ type: 'question', at: SENT_AT }] }],
  ['is late answering', { status: 'sent', answerDueAt: SENT_AT }],
  ['has not confirmed getting', { updatedAt: SENT_AT }],
])('Home says that the partner %s a complaint', async (expectedText, fields) => {
  await storeComplaint(fields);
  expectShown(`Neem Cabs ${expectedText} your complaint.`);
});

test('a complaint that has just been raised has no banner', async () => {
  await storeComplaint();
  expect(queryBanner()).toBeNull();
});

test('a cached complaint is not reported as unconfirmed', async () => {
  await storeComplaint();
  await backend.setReachable(false);
  await advanceTime(3 * MINUTE_MS);
  expect(queryBanner()).toBeNull();
});

describe('the banner of an answer', () => {
  beforeEach(() => storeComplaint(ANSWERED));

  test('is gone once the answer has been viewed', async () => {
    await go('View');
    expectShown('Neem Cabs offers a ₹65 refund');
    await go('Back');
    expect(queryBanner()).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    await press('Dismiss');
    screen.unmount();
    await renderApp();
    expect(queryBanner()).toBeNull();
  });

  test('returns for a later answer', async () => {
    await press('Dismiss');
    await storeComplaint({ ...ANSWERED, updatedAt: toIso(Date.now()) });
    expect(queryBanner()).toBeOnTheScreen();
  });
});
