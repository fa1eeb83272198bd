import { createErasableStore } from './erasableStore';

export interface Problem {
  /** The same for each try at one change. */
  attempt: string;
  text: string;
}

interface ProblemsState {
  /** Newest first. They outlive toasts, and stay until they are dismissed or a retry is stored. */
  problems: readonly Problem[];
  bannerHeight: number;
}

export const useProblemsStore = createErasableStore<ProblemsState>({ problems: [], bannerHeight: 0 });

export function hasProblem(attempt: string): boolean {
  return useProblemsStore.getState().problems.some((problem) => problem.attempt === attempt);
}

export function settleProblem(attempt: string): void {
  useProblemsStore.setState(({ problems }) => ({
    problems: problems.filter((problem) => problem.attempt !== attempt),
  }));
}

export function reportProblem(text: string, attempt = text): void {
  settleProblem(attempt);
  useProblemsStore.setState(({ problems }) => ({ problems: [{ attempt, text }, ...problems] }));
}

export function dismissProblems(): void {
  useProblemsStore.setState({ problems: [] });
}

export function noteBannerHeight(bannerHeight: number): void {
  useProblemsStore.setState({ bannerHeight });
}
