import { mapping } from '@eva-design/eva';
import type { Theme } from './useTheme';

const { Layout, Text: evaText } = mapping.components;

/** Kitna's `Text` sets its own font and colour, and each render would search all Eva's variants. */
const Text = {
  meta: { ...evaText.meta, appearances: { default: { default: true } }, variantGroups: {} },
  // Each weight of Inter is a separate family, which Android ignores if given another weight.
  appearances: { default: { mapping: { fontWeight: '400' } } },
};

/** UI Kitten compiles its mapping at launch, so it gets only the components that Kitna uses. */
export const evaMapping = { ...mapping, components: { Layout, Text } };

/** The variables for `Layout` levels 1 to 3. UI Kitten resolves a theme in quadratic time. */
export const evaTheme = ({ colors }: Theme): Record<string, string> => ({
  'background-basic-color-1': colors.background,
  'background-basic-color-2': colors.raised,
  'background-basic-color-3': colors.line,
});
