import type { Page } from '@playwright/test';

declare const reportTap: () => void;

/** Runs in the page, before the app. */
function listenForTaps() {
  // The dev panel and the stand-in for the share sheet are not the app's own.
  const isInApp = (target: EventTarget | null) =>
    !(target as Element).closest('aside, [aria-label="Shared text"]');
  let isFree = false;

  for (const type of ['pointerdown', 'pointerup', 'pointercancel']) {
    const listener = ({ target }: Event) => {
      isFree = type === 'pointerdown';
      if (isFree && isInApp(target)) reportTap();
    };
    addEventListener(type, listener, true);
  }

  // Playwright fills a field without pressing it, where a thumb must, unless the app put the cursor there.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function (options) {
    const wasFree = isFree;
    isFree = true;
    focus.call(this, options);
    isFree = wasFree;
  };
  addEventListener('focusin', ({ target }) => {
    if (!isFree && isInApp(target) && (target as Element).matches('input, textarea')) reportTap();
  });
}

/** Calls back for each press that reaches the app, and each move of the cursor that would have taken one. */
export async function watchTaps(page: Page, onTap: () => void) {
  await page.exposeFunction('reportTap', onTap);
  await page.addInitScript(listenForTaps);
}
