import { act, fireEvent, screen } from '@testing-library/react-native';

export const press = (name: string | RegExp, role = 'button'): Promise<void> =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

export const advanceTime = (ms: number): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(ms));
