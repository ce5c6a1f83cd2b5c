import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './app';

/** Resolves when Home shows the address of the phone's position. */
export const findPickup = () => screen.findByRole('button', { name: /^Pickup:.*Bengaluru/ });

/** Navigates from Home to Compare, for a cab to Koramangala. */
export const openCompare = async (): Promise<void> => {
  await findPickup();
  await pressButton('Where to?');
  fireEvent.changeText(await screen.findByLabelText('Drop'), 'Koramangala');
  const [firstResult] = await screen.findAllByRole('button', { name: /^Koramangala/ });
  fireEvent.press(firstResult);
};
