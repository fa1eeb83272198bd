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

export function settleProblem(attempt: string): void {
  const { problems } = useProblemsStore.getState();
  const left = problems.filter((problem) => problem.attempt !== attempt);
  if (left.length < problems.length) useProblemsStore.setState({ problems: left });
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
