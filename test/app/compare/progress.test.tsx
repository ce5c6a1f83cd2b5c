import { screen } from '@testing-library/react-native';
import { createFare, renderCompare, sendComparison } from './support';

test.each([
  ['no_vehicles', '2 of 2 partners answered'],
  ['refused', '2 of 2 partners answered'],
  ['invalid', '2 of 2 partners answered'],
  ['timeout', '1 of 2 partners answered'],
  ['error', '1 of 2 partners answered'],
])('one fare and one partner unavailable with %s read "%s"', async (reason, expectedText) => {
  await renderCompare();
  await sendComparison({ Neem: createFare(180), Koel: { status: 'unavailable', reason } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
