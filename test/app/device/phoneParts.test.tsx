import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import {
  FieldError,
  Popup,
  PopupHost,
  Text,
  useBackButton,
} from '../../../src/shared/components/ui';
import { ThemeProvider } from '../../../src/shared/theme';

const wrapper = ({ children }: PropsWithChildren) => (
  <ThemeProvider>
    <NavigationContainer>
      <PopupHost>{children}</PopupHost>
    </NavigationContainer>
  </ThemeProvider>
);

test('a popup puts away the keyboard, which would cover its buttons', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Popup title="Discard changes?" onDismiss={jest.fn()} />, { wrapper });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('going back closes the popup, even after the screen under it has rendered again', () => {
  const [leave, close] = [jest.fn(), jest.fn()];
  const Under = ({ asking }: { asking: boolean }) => {
    useBackButton(() => leave());
    return asking && <Popup title="Sure?" onDismiss={close} />;
  };
  render(<Under asking={false} />, { wrapper });
  screen.rerender(<Under asking />);

  if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
  else fireEvent(screen.getByText('Sure?'), 'accessibilityEscape');
  expect(close).toHaveBeenCalledTimes(1);
  expect(leave).not.toHaveBeenCalled();
});

test('a form’s error is read out', () => {
  render(<FieldError />, { wrapper });
  screen.rerender(<FieldError>Enter a name.</FieldError>);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a name.'],
  ]);
});

test('live text reaches the phone as a live region', () => {
  render(<Text aria-live="polite">Arriving in 3 min</Text>, { wrapper });
  expect(screen.getByText('Arriving in 3 min')).toHaveProp('accessibilityLiveRegion', 'polite');
});
