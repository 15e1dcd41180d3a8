import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackRoutes } from './routes';

/** Each feature declares its screens on this stack, in its `routes.tsx`. */
export const Stack = createNativeStackNavigator<StackRoutes>();

/** A swipe would discard what was typed, so a modal closes by its buttons. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  gestureEnabled: false,
};
