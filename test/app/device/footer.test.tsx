import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Screen, Text } from '../../../src/shared/components/ui';
import { Footer } from '../../../src/shared/components/ui/layout/Footer';
import { space } from '../../../src/shared/theme';
import { renderScreen } from '../support';

const VIEWPORT_HEIGHT = 400;

const ScreenWithFooter = () => (
  <Screen scrolls footer={<Text>Done</Text>}>
    <Text>Fare</Text>
  </Screen>
);

test.each([
  ['fits', VIEWPORT_HEIGHT, false],
  ['loses only its padding', VIEWPORT_HEIGHT + space.edge, false],
  ['is clipped', VIEWPORT_HEIGHT + space.edge + 1, true],
])('a footer’s divider under content that %s', async (_name, contentHeight, expected) => {
  await renderScreen(ScreenWithFooter);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
  expect(screen.UNSAFE_getByType(Footer).props.hasDivider).toBe(expected);
});
