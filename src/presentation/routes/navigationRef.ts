import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from '../../shared/navigation/params';

/** Navigates from outside a screen. It is usable once `navigationRef.isReady()` returns true. */
export const navigationRef = createNavigationContainerRef<RootParams>();
