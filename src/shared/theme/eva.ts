import * as eva from '@eva-design/eva';
import { fonts, radius } from './tokens';
import type { Theme } from './useTheme';

const { Layout, Text } = eva.mapping.components;

// Each weight of Inter is a family of its own; Android drops a family that is asked for another.
const plainWeights = Object.keys(eva.mapping.strict)
  .filter(key => key.endsWith('font-weight'))
  .map(key => [key, '400']);

/** UI Kitten compiles its mapping at launch, so it gets only the components that Kitna uses. */
export const evaMapping = {
  ...eva.mapping,
  components: { Layout, Text },
  strict: {
    ...eva.mapping.strict,
    ...Object.fromEntries(plainWeights),
    'text-font-family': fonts.medium,
    'border-radius': radius.control,
  },
};

export const evaTheme = ({ dark, colors }: Theme): Record<string, string> => ({
  ...(dark ? eva.dark : eva.light),
  'color-primary-500': colors.primary,
  'color-primary-transparent-100': colors.primaryTint,
  'background-basic-color-1': colors.background,
  'background-basic-color-2': colors.raised,
  'background-basic-color-3': colors.line,
  'border-basic-color-4': colors.line,
  'text-basic-color': colors.text,
  'text-hint-color': colors.secondary,
  'text-disabled-color': colors.disabled,
  'text-control-color': colors.onPrimary,
});
