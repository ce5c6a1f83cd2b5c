import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { MapSheetLayout, Text } from '../../../src/shared/components/ui';
import { space, ThemeProvider } from '../../../src/shared/theme';

const SCREEN_HEIGHT = 568;
const TOP_BAR_HEIGHT = 72;
const HANDLE_HEIGHT = 20;
const SHORT_CONTENT_HEIGHT = 300;
const TALL_CONTENT_HEIGHT = 450;

/** Fires `onLayout` on the nearest ancestor of `text` that handles it. */
const fireLayout = (text: string, height: number): void =>
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });

/** Returns the mock that was passed as the `map` render prop. */
const renderLayout = (contentHeight: number): jest.Mock => {
  const renderMap = jest.fn();
  render(
    <MapSheetLayout map={renderMap} topRight={<Text>SOS</Text>} aboveSheet={<Text>Follow</Text>}>
      <Text>Content</Text>
    </MapSheetLayout>,
    { wrapper: ThemeProvider },
  );
  fireLayout('SOS', SCREEN_HEIGHT);
  fireLayout('Content', contentHeight);
  return renderMap;
};

/** Returns the absolutely positioned view that contains the element with `text`. */
const findPositionedAncestor = (text: string): ReturnType<typeof screen.getByText> | null => {
  let element = screen.getByText(text).parent;
  while (element && StyleSheet.flatten(element.props.style)?.position !== 'absolute') {
    element = element.parent;
  }
  return element;
};

describe('with a short sheet', () => {
  test('the map padding covers the top bar and the sheet', () => {
    const renderMap = renderLayout(SHORT_CONTENT_HEIGHT);
    expect(renderMap).toHaveBeenLastCalledWith({
      top: TOP_BAR_HEIGHT,
      bottom: SHORT_CONTENT_HEIGHT + HANDLE_HEIGHT,
    });
  });

  test('aboveSheet is positioned above the sheet', () => {
    renderLayout(SHORT_CONTENT_HEIGHT);
    expect(findPositionedAncestor('Follow')).toHaveStyle({
      bottom: SHORT_CONTENT_HEIGHT + HANDLE_HEIGHT + space.md,
    });
  });
});

describe('with a tall sheet', () => {
  test('the map padding covers only the sheet', () => {
    const renderMap = renderLayout(TALL_CONTENT_HEIGHT);
    expect(renderMap).toHaveBeenLastCalledWith({
      top: 0,
      bottom: TALL_CONTENT_HEIGHT + HANDLE_HEIGHT,
    });
  });

  test('aboveSheet is in the same row as topRight', () => {
    renderLayout(TALL_CONTENT_HEIGHT);
    expect(findPositionedAncestor('Follow')).toContainElement(screen.getByText('SOS'));
  });
});
