import type { ReactNode } from 'react';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

export interface Point {
  pageX: number;
  pageY: number;
}

export interface Sheet {
  title: string;
  content: ReactNode;
  /** Called when the user dismisses it, rather than choosing something in it. */
  onDismiss?: () => void;
  /** A stray tap outside or a drag does not dismiss it. Close and Back still do. */
  needsAnswer?: boolean;
}

export interface Question<T> {
  title: string;
  message: string;
  answers: { label: string; value: T; destructive?: boolean }[];
  dismissLabel?: string;
}

interface OverlayState {
  sheet?: Sheet;
  dialog?: Question<unknown> & { answer: (value: unknown) => void };
  progress?: { label: string; done: number };
  /** Taps near here are ignored for the moment. */
  shieldAt?: Point;
}

export const useOverlayStore = create<OverlayState>(() => ({}));

let shieldTimer: ReturnType<typeof setTimeout> | undefined;
let lastTap: Point | undefined;

export function noteTap({ pageX, pageY }: Point): void {
  lastTap = { pageX, pageY };
}

/** The second half of a double tap must not land on whatever has just appeared under the thumb. */
export function ignoreSecondTap(): void {
  clearTimeout(shieldTimer);
  useOverlayStore.setState({ shieldAt: lastTap });
  shieldTimer = setTimeout(() => useOverlayStore.setState({ shieldAt: undefined }), DOUBLE_TAP_MS);
}

function swap(change: Partial<OverlayState>): void {
  useOverlayStore.setState(change);
  ignoreSecondTap();
}

export function openSheet(sheet: Sheet): void {
  swap({ sheet });
}

export function closeSheet(): void {
  swap({ sheet: undefined });
}

export function dismissDialog(): void {
  useOverlayStore.getState().dialog?.answer(undefined);
}

/** Resolves with the chosen answer's value, or undefined if the dialog is dismissed. */
export function ask<T>(question: Question<T>): Promise<T | undefined> {
  dismissDialog();
  return new Promise((resolve) => {
    const answer = (value: unknown): void => {
      swap({ dialog: undefined });
      resolve(value as T | undefined);
    };
    swap({ dialog: { ...question, answer } });
  });
}

export async function confirm(question: {
  title: string;
  message: string;
  label: string;
  destructive?: boolean;
}): Promise<boolean> {
  const { title, message, label, destructive } = question;
  return (await ask({ title, message, answers: [{ label, value: true, destructive }] })) ?? false;
}

export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, answers: [], dismissLabel: 'OK' });
}

export function showProgress(progress: OverlayState['progress']): void {
  useOverlayStore.setState({ progress });
}
