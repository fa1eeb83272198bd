import { showProgress } from './overlay.store';

export type ReportProgress = (done: number) => void;

const TIME_TO_DRAW_MS = 50;

/** Runs `work`. From its first report until it ends, a progress dialog covers the app. */
export async function withProgress<T>(
  label: string,
  work: (report: ReportProgress) => Promise<T>,
): Promise<T> {
  try {
    return await work((done) => showProgress({ label, done }));
  } finally {
    showProgress(undefined);
  }
}

/** Gets the dialog onto the screen ahead of a long step that cannot pause. */
export function reportAndDraw(report: ReportProgress, done: number): Promise<void> {
  report(done);
  return new Promise((resolve) => setTimeout(resolve, TIME_TO_DRAW_MS));
}
