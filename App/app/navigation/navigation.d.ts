import type { StackRoutes } from './routes';

// Gives `useNavigation()` the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
