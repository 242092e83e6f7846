import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParamList } from './paramLists';

/** Navigates for a signed-in user from outside a screen, as a toast's action does. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
