import { screen } from '@testing-library/react-native';
import { button } from '../booking/support';
import { openBengaluru, press, type } from '../plan/support';
import { backend, setOnline } from '../support';
import { contactPath, expectShown, go, startAt, storeContacts } from './support';

beforeEach(openBengaluru);

const stored = (field: string) =>
  [1, 2, 3, 4, 5, 6].map(id => backend.read(contactPath(id))?.[field]).filter(Boolean);

const fillIn = async (name: string, phone: string) => {
  await type('Name', name);
  await type('Mobile number', phone);
  await go('Save contact');
};

test('numbers are taken as people type them, and a wrong or repeated one is refused with the reason', async () => {
  await startAt('Trusted contacts');
  expectShown('No trusted contacts yet');
  await go('Add a contact');
  await fillIn('  माँ &\nपापा ', '9123456789');
  await go('Add a contact');
  await fillIn('Dev', '+91 98765 43210');
  expectShown('माँ & पापा', '+91 98765 43210');

  await go('Add a contact');
  await fillIn('', '5876543210');
  expectShown('Enter a name.', 'Indian mobile numbers start with 6, 7, 8 or 9.');
  await fillIn('Zoya', '098765-43210');
  expectShown('This number is already saved for Dev.');
  await press('Back');
  expectShown('Discard changes?');
  expect(stored('phone')).toEqual(['9123456789', '9876543210']);
});

test('a contact is edited and deleted, and a full list says how to make room', async () => {
  await storeContacts('A', 'B', 'C', 'D', 'E');
  await startAt('Trusted contacts');
  expectShown(/Delete one to add another/);
  await go(/^Edit B/);
  await fillIn('Bina', '090000-00002');
  await go(/^Edit C/);
  await press('Delete contact');
  await go('Delete');
  expect(stored('name')).toEqual(['A', 'Bina', 'D', 'E']);
  expectShown('Bina', 'Add a contact');
});

describe('on a phone whose list is behind', () => {
  beforeEach(async () => {
    await storeContacts('A');
    await startAt('Trusted contacts');
    await backend.setReachable(false);
  });

  test('adding overwrites nobody, and a sixth is refused', async () => {
    await storeContacts('A', 'B', 'C');
    await go('Add a contact');
    await fillIn('Dev', '9876543210');
    await backend.put(contactPath(5), { name: 'E', phone: '9000000005' });
    await go('Add a contact');
    await fillIn('Zoya', '9123456789');
    expect(screen.getByRole('alert', { name: /You can have 5/ })).toBeOnTheScreen();
    expect(stored('name')).toEqual(['A', 'B', 'C', 'Dev', 'E']);
  });

  test('deleting spares whoever has taken that contact’s place', async () => {
    await backend.put(contactPath(1), { name: 'Dev', phone: '9876543210' });
    await go(/^Edit A/);
    await press('Delete contact');
    await go('Delete');
    expect(stored('name')).toEqual(['Dev']);
  });

  test('offline, changes are off and say why', async () => {
    await setOnline(false);
    expectShown(/You’re offline. SOS still works/);
    expect(button('Add a contact')).toBeDisabled();
    await go(/^Edit A/);
    await fillIn('Amma', '9000000001');
    expectShown('Amma wasn’t saved. You were offline. Try again when you’re connected.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Amma');
    expect(stored('name')).toEqual(['A']);
  });
});
