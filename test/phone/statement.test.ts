import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aRide } from '../functions/support/samples';
import { writeDocument } from './support/adminFirestore';
import { createSession, launchApp, pressButton } from './support/app';
import { nativeSharing } from './support/native/system';

test('Statement hands a local CSV file to the native share sheet', async () => {
  const userId = await createSession();
  const ride = aRide({ userId, status: 'completed', endedAt: '2026-03-10T06:00:00.000Z' });
  await writeDocument(`users/${userId}/rides/${ride.id}`, ride);
  launchApp();
  await pressButton('Open menu');
  // The drawer is unhidden by an animated prop, which the test renderer never gets.
  fireEvent.press(screen.getByLabelText('Your rides', { includeHiddenElements: true }));
  await pressButton('Statement');

  await waitFor(() =>
    expect(nativeSharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:\/\/.+\/kitna-statement-2026-03\.csv$/),
      { mimeType: 'text/csv' },
    ),
  );
});
