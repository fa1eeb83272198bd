import { useLocalSearchParams } from 'expo-router';

import type { Route, RouteParams } from './routes';

/** Any may be missing, since a link can come from outside the app. */
export function useRouteParams<R extends Route>(): Partial<RouteParams[R]> {
  return useLocalSearchParams() as Partial<RouteParams[R]>;
}
