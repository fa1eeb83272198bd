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
  /** The bar of buttons at the foot of the screen in view, which a toast must stay above. */
  bar?: { height: number };
}

export const useToastStore = create<ToastState>(() => ({}));

export function showToast(
  message: string,
  actions: readonly ToastAction[] = [],
  { stays = false } = {},
): ToastContent {
  const toast = { message, actions, stays };
  useToastStore.setState({ toast });
  return toast;
}

/** Hides whichever toast is showing or, given one, only that one. */
export function hideToast(only?: ToastContent): void {
  if (!only || useToastStore.getState().toast === only) useToastStore.setState({ toast: undefined });
}

/** Keeps toasts above a bar of this height. Returns how to stop. */
export function keepToastsAbove(height: number): () => void {
  const bar = { height };
  useToastStore.setState({ bar });
  return () => useToastStore.setState((state) => (state.bar === bar ? { bar: undefined } : state));
}
