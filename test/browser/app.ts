import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { storeRecords } from '@/dev/samples/storeRecords';
import type { Switches } from '@/dev/switches';
import type { Collection, RecordLists } from '@/lib/records/types';
import { MemoryStore } from '@/test/support/MemoryStore';
import { nextId, openReady } from '@/test/support/repository';

import { copyBrowserStore, fillBrowserStore } from './indexedDb';
import { watchTaps } from './taps';

/** A Thursday morning. The page's clock starts here and runs on. */
export const NOW = '2027-01-07T10:00:00.000Z';

/** The app as a user meets it: controls are found by their accessible names. */
export class App {
  /** The taps that the page has received, however the test made them. Set it to 0 where a job starts. */
  taps = 0;

  constructor(readonly page: Page) {}

  async open(path = '/', records?: Partial<RecordLists>, switches: Switches = {}) {
    const store = new MemoryStore();
    if (records) await storeRecords(store, records, nextId);
    await this.openOver(store, path, switches);
  }

  async openOver(store: MemoryStore, path = '/', switches: Switches = {}) {
    await fillBrowserStore(this.page, store, switches);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** What a fresh launch would read, straight from the browser's store. */
  async stored() {
    return (await openReady(await copyBrowserStore(this.page))).records;
  }

  async storedCount(collection: Collection) {
    return (await this.stored()).list(collection).length;
  }

  control(name: string | RegExp) {
    const roles = ['button', 'radio', 'switch', 'tab'] as const;
    return roles.map((role) => this.page.getByRole(role, { name, exact: true })).reduce((a, b) => a.or(b));
  }

  text(text: string | RegExp) {
    return this.visible(this.page.getByText(text, { exact: true }));
  }

  field(label: string) {
    return this.visible(
      this.page.locator('input, textarea').and(this.page.getByLabel(label, { exact: true })),
    );
  }

  part(testId: string | RegExp) {
    return this.visible(this.page.getByTestId(testId));
  }

  door(label: string) {
    return this.part(`door-${label}`);
  }

  /** Top to bottom. A recycled list keeps its rows in any order in the page. */
  doorLabels() {
    return this.part(/^door-/).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid?.slice('door-'.length)),
    );
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.control(name).waitFor();
      await this.readyForTaps();
      await this.control(name).click();
    }
  }

  readyForTaps() {
    return this.page.waitForFunction(() => !document.querySelector('[data-testid="tap-shield"]'));
  }

  /** Waits until any sheet has slid in, and the page has stayed the same for several frames. */
  async atRest() {
    await this.readyForTaps();
    for (const close of await this.dialog.getByRole('button', { name: 'Close', exact: true }).all())
      await expect
        .poll(() => close.evaluate((button) => button.getBoundingClientRect().top < innerHeight))
        .toBe(true);
    await this.page.evaluate(async () => {
      let stillFrames = 0;
      const observer = new MutationObserver(() => (stillFrames = 0));
      observer.observe(document.body, { subtree: true, attributes: true, childList: true });
      while (stillFrames++ < 6) await new Promise(requestAnimationFrame);
      observer.disconnect();
    });
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async flip(label: string) {
    await this.tap('Dev panel');
    await this.page.getByRole('checkbox', { name: label }).click();
    await this.tap('Dev panel');
  }

  async expectReminders(times: string[]) {
    await this.tap('Dev panel');
    await expect(
      this.page.getByRole('list', { name: 'Scheduled reminders', includeHidden: true }).locator('li'),
    ).toHaveText(times);
    await this.tap('Dev panel');
  }

  /** The file that the share stand-in receives after this tap. */
  async shared(name: string | RegExp) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(name)]);
    return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
  }

  async pick(content: string | Buffer, name = 'backup.json') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap('Import')]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Leaves out the screens that lie beneath the one in view. */
  private visible(locator: Locator) {
    return locator.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }
}

/** Every test fails on a page error, on anything written to the console and on a request to another host. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, run) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`error: ${error.stack}`));
    page.on('console', (message) => faults.push(`console: ${message.text()}`));
    page.on('websocket', (socket) => faults.push(`socket: ${socket.url()}`));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL || request.method() !== 'GET')
        faults.push(`request: ${request.url()}`);
    });
    await page.clock.install({ time: NOW });
    const app = new App(page);
    await watchTaps(page, () => (app.taps += 1));
    await run(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
