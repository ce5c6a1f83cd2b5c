import { screen } from '@testing-library/react-native';
import { contactPath, expectShown, go, startAt, storeContacts } from '../account/support';
import { button, MOBILE, storeMobile } from '../booking/support';
import { openBengaluru, advanceTime, placePath, press, type, WORK } from '../plan/support';
import { backend, RIDER_ID, setOnline } from '../support';
import {
  delayReads,
  loseCommitResponses,
  neverResolve,
  resetConnection,
  sleep,
  SLOW_RESPONSE_MS,
} from './support';

const ATTEMPT_TIMEOUT_MS = 8000;
const USER_PATH = `users/${RIDER_ID}`;

beforeEach(async () => {
  await openBengaluru();
  await storeContacts('Amma');
  await storeMobile();
  await backend.put(placePath('work'), WORK);
});

const deleteContact = async () => {
  await startAt('Trusted contacts');
  await go(/^Edit Amma/);
  await press('Delete contact');
  await press('Delete');
};

const addContact = async (name = 'Dev', phone = '9123456789') => {
  await startAt('Trusted contacts');
  await go('Add a contact');
  await type('Name', name);
  await type('Mobile number', phone);
  await press('Save contact');
};

const deletePlace = async () => {
  await startAt('Saved places');
  await go(/^Edit Work/);
  await press('Delete place');
  await press('Delete');
};

const openProfile = async () => {
  await startAt('Settings');
  await go(/Edit profile/);
};

const changeMobile = async () => {
  await openProfile();
  await type('Mobile number', '9123456789');
  await press('Save profile');
};

test.each([
  ['Amma wasn’t deleted', deleteContact, contactPath(1)],
  ['Dev wasn’t saved', addContact, contactPath(2)],
  ['Work wasn’t deleted', deletePlace, placePath('work')],
  ['Your mobile number wasn’t saved', changeMobile, USER_PATH],
])('after "%s" on a slow connection, the write never lands', async (message, submit, path) => {
  const before = backend.read(path);
  delayReads();
  await submit();
  await advanceTime(ATTEMPT_TIMEOUT_MS);
  expectShown(new RegExp(message));

  await advanceTime(60_000);
  expect(backend.read(path)).toBe(before);
});

test.each([
  ['is reset', resetConnection],
  ['never arrives', neverResolve],
])('a new contact is saved when the commit’s response %s', async (_name, respond) => {
  loseCommitResponses(respond);
  await addContact();
  await advanceTime(ATTEMPT_TIMEOUT_MS);
  await advanceTime(1000);
  expect(screen.getAllByRole('button', { name: /^Edit Dev/ })).toHaveLength(1);
});

test('a contact that was already listed is still refused as a duplicate', async () => {
  await addContact('Amma', '9000000001');
  expectShown('This number is already saved for Amma.');
});

test('a commit that succeeds after the first timeout is done', async () => {
  backend.transport.commit.mockImplementation(applyWrites =>
    sleep(SLOW_RESPONSE_MS).then(applyWrites),
  );
  await deleteContact();
  await advanceTime(SLOW_RESPONSE_MS);
  await advanceTime(1000);
  expectShown('No trusted contacts yet');
});

test('a commit that the security rules deny has failed', async () => {
  backend.transport.commit.mockRejectedValue({ code: 'permission-denied' });
  await deleteContact();
  expectShown(/Amma wasn’t deleted/);
});

test('a commit that conflicts with another phone’s is applied to the new data', async () => {
  backend.transport.commit.mockImplementationOnce(applyWrites => sleep(1000).then(applyWrites));
  await addContact();
  await storeContacts('Amma', 'Bina');
  await advanceTime(1000);
  expect([2, 3].map(id => backend.read(contactPath(id))?.name)).toEqual(['Bina', 'Dev']);
});

describe('when a commit is sent and nothing responds', () => {
  beforeEach(async () => {
    backend.transport.commit.mockImplementation(neverResolve);
    await deleteContact();
    await advanceTime(2 * ATTEMPT_TIMEOUT_MS);
  });

  test('the outcome is shown as unknown', () => {
    expectShown(/Amma may or may not have been deleted/);
  });

  test('the dialog does not offer to keep the contact', () => {
    expect(screen.queryByRole('button', { name: 'Keep contact' })).toBeNull();
    expect(button('Hide')).toBeEnabled();
  });

  test('a retry that is never sent leaves the outcome unknown', async () => {
    await setOnline(false);
    await press('Delete');
    expectShown(/Amma may or may not have been deleted/);
  });

  test('a retry from a reopened dialog leaves the outcome unknown too', async () => {
    await press('Hide');
    await setOnline(false);
    await press('Delete contact');
    await press('Delete');
    expectShown(/Amma may or may not have been deleted/);
  });
});

test('a failure is shown after its dialog has been hidden', async () => {
  delayReads();
  await deleteContact();
  await press('Hide');
  await advanceTime(ATTEMPT_TIMEOUT_MS);
  expectShown(/Amma wasn’t deleted/);
});

test('a save that fails after its form has closed can be retried', async () => {
  backend.transport.read.mockImplementationOnce(neverResolve);
  await addContact();
  await go('Back');
  await advanceTime(ATTEMPT_TIMEOUT_MS);
  await press('Try again');
  expect(backend.read(contactPath(2))).toEqual({ name: 'Dev', phone: '9123456789' });
});

test('changing the name keeps a number that another phone has changed', async () => {
  await openProfile();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(MOBILE);
  await backend.put(USER_PATH, { name: 'Asha Rao', phone: '9123456789' });
  await type('Name', 'Asha R.');
  await go('Save profile');
  expect(backend.read(USER_PATH)).toEqual({ name: 'Asha R.', phone: '9123456789' });
});
