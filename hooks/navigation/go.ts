import { router } from 'expo-router';

import { ignoreSecondTap } from '@/lib/stores/overlay.store';

import type { Destination, Route, RouteParams } from './routes';

/** After a deep link there is nothing to go back to, so it goes home. */
export function goBack(): void {
  ignoreSecondTap();
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a route such as `/house/[id]`. Ids go as parameters, since imported ones can hold any character. */
export function goTo(...[pathname, params]: Destination): void {
  ignoreSecondTap();
  router.navigate({ pathname, params: { ...params } });
}

/** Like `goTo`, but Back will skip the screen being left. */
export function goOnTo(...[pathname, params]: Destination): void {
  ignoreSecondTap();
  router.replace({ pathname, params: { ...params } });
}

/** Returns to a route that lies beneath, giving it these parameters. If none does, it is like `goOnTo`. */
export function goBackTo(...[pathname, params]: Destination): void {
  ignoreSecondTap();
  router.dismissTo({ pathname, params: { ...params } });
}

export function goHome(): void {
  goBackTo('/');
}

/** Changes some parameters of the screen in view. */
export function changeParams<R extends Route>(
  params: Partial<RouteParams[R]> & Record<string, string | undefined>,
): void {
  router.setParams(params);
}
