import { expectShown, startAt } from '../account/support';
import { openBengaluru, press } from '../plan/support';
import { backend } from '../support';

describe('on a new phone that cannot reach Firestore', () => {
  beforeEach(async () => {
    await openBengaluru();
    await backend.setReachable(false);
  });

  test('upcoming rides could not be loaded', async () => {
    await startAt('Your rides');
    await press('Upcoming', 'radio');
    expectShown('We couldn’t load your rides');
  });

  test('linked partners could not be loaded', async () => {
    await startAt('Settings');
    expectShown(/We couldn’t load your linked partners/);
  });

  test('the profile could not be loaded', async () => {
    await startAt('Settings');
    expectShown(/We couldn’t load your profile/);
  });

  test('an empty list says so once Firestore responds', async () => {
    await startAt('Settings');
    await backend.setReachable(true);
    expectShown(/^None yet/);
  });
});
