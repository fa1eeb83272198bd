/** Long work that pauses now and then, yielding how far it has come from 0 to 1. */
export type Steps<T> = Generator<number, T, void>;

const LONGEST_STALL_MS = 80;
/** Half a frame, so that neither a key nor a tap waits for it. */
export const UNNOTICED_MS = 8;

export function finish<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

async function finishInSlices<T>(
  steps: Steps<T>,
  sliceMs: number,
  onProgress?: (done: number) => void,
): Promise<T> {
  let resumedAt = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - resumedAt < sliceMs) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve));
    resumedAt = Date.now();
  }
}

/** Lets the screen draw between steps. Work that ends within a moment reports no progress at all. */
export function finishGently<T>(steps: Steps<T>, onProgress?: (done: number) => void): Promise<T> {
  return finishInSlices(steps, LONGEST_STALL_MS, onProgress);
}

/** For work that goes on behind a screen in use. */
export function finishUnnoticed<T>(steps: Steps<T>): Promise<T> {
  return finishInSlices(steps, UNNOTICED_MS);
}

/** Runs `steps` as the stretch from `start` to `end` of a longer job. */
export function* within<T>(start: number, end: number, steps: Steps<T>): Steps<T> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

export function* mapInSteps<T, Result>(
  items: readonly T[],
  perStep: number,
  map: (item: T) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += perStep) {
    items.slice(start, start + perStep).forEach((item) => results.push(map(item)));
    yield results.length / items.length;
  }
  return results;
}

export const RECORDS_PER_STEP = 500;

export function* forEachInSteps<T>(items: readonly T[], act: (item: T, index: number) => void): Steps<void> {
  // Apart, since Hermes runs a loop far slower inside a generator.
  const step = (start: number): void => {
    const end = Math.min(start + RECORDS_PER_STEP, items.length);
    for (let index = start; index < end; index++) act(items[index] as T, index);
  };
  for (let start = 0; start < items.length; start += RECORDS_PER_STEP) {
    yield start / items.length;
    step(start);
  }
}
