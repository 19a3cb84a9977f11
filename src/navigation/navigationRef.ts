import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParameters } from './routes';

/** For navigation from outside a screen. It is ready only while a site is open. */
export const navigationRef = createNavigationContainerRef<RootStackParameters>();
