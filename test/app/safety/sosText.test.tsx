import { expectShown } from '../account/support';
import { press } from '../plan/support';
import { launchOnRide, prepareNight, SHARE_LINK } from './support';

beforeEach(prepareNight);

test('the SOS question texts the contacts without calling', async () => {
  const { dial, sms } = await launchOnRide();
  await press('SOS');
  await press('Text my contacts');
  expect(sms.compose.mock.calls).toEqual([
    [
      ['+919000000001'],
      expect.stringContaining(`I need help on my ride.\nFollow my ride: ${SHARE_LINK}`),
    ],
  ]);
  expect(dial).not.toHaveBeenCalled();
});

test('Call 112 is still one tap away after the text', async () => {
  const { dial } = await launchOnRide();
  await press('SOS');
  await press('Text my contacts');
  await press('Call 112');
  expect(dial.mock.calls).toEqual([['112']]);
});

test('with no contacts the question offers the share sheet', async () => {
  const { share } = await launchOnRide({}, []);
  await press('SOS');
  await press('Message someone');
  expect(share.mock.lastCall[0]).toContain('I need help on my ride.');
});

test('the question says so when the text does not open', async () => {
  const { share, sms } = await launchOnRide();
  sms.isAvailable.mockResolvedValue(false);
  share.mockRejectedValue(new Error('No activity found'));
  await press('SOS');
  await press('Text my contacts');
  expectShown('The message didn’t open. Try again.');
});
