import type { Page } from '@playwright/test';

import type { Switches } from '@/dev/switches';
import { MemoryStore } from '@/test/support/MemoryStore';

/** Puts entries into the dev entry's store or, given none, reads all that it holds. */
function exchange(page: Page, entries: [string, string][]) {
  return page.evaluate(async (json) => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('keyval-store');
    opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
    const transaction = (await result(opening)).transaction('keyval', 'readwrite');
    const store = transaction.objectStore('keyval');
    const added: [string, string][] = JSON.parse(json);
    for (const [key, value] of added) store.put(value, key);
    const [keys, values] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return added.length > 0
      ? []
      : keys.result.map((key, index): [string, string] => [String(key), values.result[index]]);
  }, JSON.stringify(entries));
}

export async function fillBrowserStore(page: Page, store: MemoryStore, switches: Switches = {}) {
  // A page of the same origin on which the app is not running.
  await page.route(
    '/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await exchange(page, [...store.values]);
  await page.evaluate(
    (state) => localStorage.setItem('doorbook-switches', JSON.stringify({ state, version: 0 })),
    switches,
  );
}

export async function copyBrowserStore(page: Page) {
  return new MemoryStore(new Map(await exchange(page, [])));
}
