import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { WheelScroller } from '../../../src/shared/components/time/WheelScroller';

/** Runs pending timers between a commit and its passive effects, as a busy phone can. */
const WheelWithLateTimers = ({ selectedIndex, onSelect }) => {
  useLayoutEffect(() => {
    jest.runOnlyPendingTimers();
  }, [selectedIndex]);
  return (
    <WheelScroller selectedIndex={selectedIndex} minIndex={0} maxIndex={5} onSelect={onSelect} />
  );
};

test('a scroll timer that fires just after a tap does not restore the previous row', () => {
  jest.useFakeTimers();
  const onSelect = jest.fn();
  const { rerender } = render(<WheelWithLateTimers selectedIndex={0} onSelect={onSelect} />);
  rerender(<WheelWithLateTimers selectedIndex={1} onSelect={onSelect} />);
  expect(onSelect).not.toHaveBeenCalled();
});
