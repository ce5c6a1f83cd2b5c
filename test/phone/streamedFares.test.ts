import { screen, waitFor, within } from '@testing-library/react-native';
import { anOffer } from '../functions/support/samples';
import { setScenario } from '../support/partners';
import { createSession, launchApp, pressButton } from './support/app';
import {
  forwardToStack,
  FUNCTIONS_ORIGIN,
  interceptRequests,
  resetNetwork,
  type PhoneRequest,
} from './support/network';
import { openCompare } from './support/screens';

/** Each of its characters is three bytes in UTF-8. */
const VEHICLE_CLASS = 'मिनी';

type Chunker = (body: Buffer) => AsyncIterable<Uint8Array>;

/** Delivers the real response of `getQuotes` in the chunks of `chunker`. Returns the requests. */
const rechunkQuotes = (chunker: Chunker): PhoneRequest[] => {
  const requests: PhoneRequest[] = [];
  interceptRequests(`${FUNCTIONS_ORIGIN}/getQuotes`, async request => {
    requests.push(request);
    const response = await forwardToStack(request);
    const originalChunks = response.body;
    const streamingStarted = new Promise<void>(resolve => (response.onStreamingStart = resolve));
    async function* generateChunks() {
      const chunks = [];
      for await (const chunk of originalChunks) chunks.push(chunk);
      await streamingStarted;
      yield* chunker(Buffer.concat(chunks));
    }
    response.body = generateChunks();
    return response;
  });
  return requests;
};

/** The bytes up to the end of the first event that has a fare. */
const sliceThroughFirstFare = (body: Buffer): Buffer =>
  body.subarray(0, body.indexOf('\n\n', body.indexOf('fareMin')) + 2);

async function* stallAfterFirstFare(body: Buffer) {
  yield sliceThroughFirstFare(body);
  await new Promise(() => {});
}

async function* disconnectAfterFirstFare(body: Buffer) {
  yield sliceThroughFirstFare(body);
  await screen.findByTestId('quote');
  throw new Error('The network connection was lost.');
}

async function* disconnectInFirstLine(body: Buffer) {
  yield body.subarray(0, 20);
  throw new Error('The network connection was lost.');
}

async function* splitMidLine(body: Buffer) {
  const splitIndex = body.indexOf('fareMin');
  yield body.subarray(0, splitIndex);
  yield body.subarray(splitIndex);
}

async function* splitIntoBytes(body: Buffer) {
  for (const byte of body) yield Uint8Array.of(byte);
}

/** Refresh replaces the progress bar when the stream has ended. */
const waitForStreamEnd = () => screen.findByRole('button', { name: 'Refresh' });

beforeEach(async () => {
  const quotes = [anOffer({ vehicleClass: VEHICLE_CLASS })];
  await setScenario(await createSession(), {
    all: { delayMs: 0, quotes: [] },
    partners: { neem: { delayMs: 0, quotes }, gulmohar: { delayMs: 0, quotes } },
  });
  launchApp();
});

test.each([
  ['in the middle of a line', splitMidLine],
  ['in the middle of every character', splitIntoBytes],
])('a stream that is split %s shows every fare', async (_description, chunker) => {
  rechunkQuotes(chunker);
  await openCompare();
  await waitForStreamEnd();

  const rows = screen.getAllByTestId('quote');
  expect(rows).toHaveLength(2);
  for (const row of rows)
    expect(within(row).getByText(VEHICLE_CLASS, { exact: false })).toBeOnTheScreen();
});

test('a fare shows while the response is still open', async () => {
  const requests = rechunkQuotes(stallAfterFirstFare);
  await openCompare();

  expect(await screen.findByTestId('quote')).toHaveTextContent(/₹150/);
  expect(requests[0].isCancelled).toBeUndefined();
});

test('a new comparison cancels the native request of the previous one', async () => {
  const requests = rechunkQuotes(stallAfterFirstFare);
  await openCompare();
  await screen.findByTestId('quote');

  await pressButton('Back');
  await openCompare();

  expect(requests[0].isCancelled).toBe(true);
});

test('a connection that drops after a fare keeps that fare', async () => {
  rechunkQuotes(disconnectAfterFirstFare);
  await openCompare();
  await waitForStreamEnd();

  expect(screen.getByTestId('quote')).toHaveTextContent(/₹150/);
});

test('a connection that drops before any fare offers a retry, which shows the fares', async () => {
  rechunkQuotes(disconnectInFirstLine);
  await openCompare();
  await screen.findByText('We couldn’t get fares');

  resetNetwork();
  await pressButton('Try again');

  await waitFor(() => expect(screen.getAllByTestId('quote')).toHaveLength(2));
});
