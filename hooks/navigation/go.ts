import { router } from 'expo-router';

import { ignoreSecondTap } from '@/lib/stores/overlay.store';

import type { Destination } from './routes';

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

export function goHome(): void {
  ignoreSecondTap();
  router.dismissTo('/');
}
