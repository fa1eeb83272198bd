import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  actions: readonly ToastAction[];
  /** Until it is swiped away or replaced. */
  stays: boolean;
}

interface ToastState {
  toast?: ToastContent;
  /** The toasts of taps made one after another, ending with the one in view. */
  run: readonly ToastContent[];
  /** The bars of buttons stacked at the foot of the screen in view, which a toast must stay above. */
  bars: readonly { height: number }[];
  /** The side of a split view that toasts keep to. */
  pane?: { left: number };
}

export const useToastStore = create<ToastState>(() => ({ run: [], bars: [] }));

export function showToast(
  message: string,
  actions: readonly ToastAction[] = [],
  { stays = false } = {},
): ToastContent {
  const toast = { message, actions, stays };
  useToastStore.setState({ toast, run: [] });
  return toast;
}

/** Hides whichever toast is showing or, given one, only that one. */
export function hideToast(only?: ToastContent): void {
  useToastStore.setState(({ toast, run }) =>
    !only || toast === only ? { toast: undefined, run: [] } : { run: run.filter((step) => step !== only) },
  );
}

/** Joins the toast that `step` shows to those of the steps just before. Its last action must be its Undo. */
export function asStepOfRun<T>(step: () => T): T {
  const before = useToastStore.getState();
  const result = step();
  const { toast } = useToastStore.getState();
  if (toast && toast !== before.toast) useToastStore.setState({ run: [...before.run, toast] });
  return result;
}

/** Undoing a step of a run brings back the toast of the step before. */
export function takeToastAction(action: ToastAction): void {
  const { toast, run } = useToastStore.getState();
  const earlier = action === toast?.actions.at(-1) ? run.slice(0, -1) : [];
  hideToast();
  action.onPress();
  if (earlier.length > 0) useToastStore.setState({ toast: earlier.at(-1), run: earlier });
}

/** Keeps toasts above a bar of this height. Returns how to stop. */
export function keepToastsAbove(height: number): () => void {
  const bar = { height };
  useToastStore.setState(({ bars }) => ({ bars: [...bars, bar] }));
  return () => useToastStore.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
}

/** Keeps toasts in the pane that begins here. Returns how to stop. */
export function keepToastsRightOf(left: number): () => void {
  const pane = { left };
  useToastStore.setState({ pane });
  return () => useToastStore.setState((state) => (state.pane === pane ? { pane: undefined } : state));
}
