import { Platform } from 'react-native';

/** On Android, a map that is reattached loses its route line and leaks a renderer. */
export const SHOULD_DETACH_INACTIVE_SCREENS = Platform.OS !== 'android';

/** `'none'` gives a covered card `display: 'none'`, which destroys its native map markers. */
export const REDUCED_MOTION_ANIMATION = Platform.select({ native: 'fade' as const });
