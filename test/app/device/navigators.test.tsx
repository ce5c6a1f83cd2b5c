import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { openBengaluru, advanceTime, press } from '../plan/support';
import { renderApp } from '../support';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const getAncestors = (node: ReactTestInstance): ReactTestInstance[] =>
  node.parent ? [node.parent, ...getAncestors(node.parent)] : [];

const getMapAncestors = () =>
  getAncestors(screen.getByTestId('map', { includeHiddenElements: true }));

beforeEach(async () => {
  await openBengaluru();
  await renderApp();
  await press('Where to?');
  await advanceTime(1000);
});

test('with reduced motion, a covered map is not under `display: none`', () => {
  const displayValues = getMapAncestors().map(
    node => StyleSheet.flatten(node.props.style)?.display,
  );
  expect(displayValues).not.toContain('none');
});

test('with reduced motion, only iOS has the back swipe', () => {
  const card = getAncestors(screen.getByText('Set drop')).find(
    node => 'gestureEnabled' in node.props,
  );
  expect(card?.props.gestureEnabled).toBe(Platform.OS === 'ios');
});

test('the stack and the drawer detach covered screens on iOS only', () => {
  const containers = getMapAncestors().filter(node =>
    /^RNSScreen\w*Container$/.test(`${node.type}`),
  );
  expect(containers.length).toBe(Platform.select({ ios: 2, android: 0 }));
});
