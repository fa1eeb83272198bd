import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

// What a user does in the app. Controls are found by their accessible names, and only on the screen in view.

/** Longer than a double tap. */
const MOMENT_MS = 350;
const CONTROLS = /^(button|tab|radio|switch|checkbox|link)$/;

export function wait(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Does something, and gives the app the moment that passes before a user's next move. */
export async function settle(action?: () => unknown) {
  await act(async () => void action?.());
  await wait(MOMENT_MS);
}

/** Gives the app a few moments to show something. Failing that, says what it shows instead. */
async function found(what: string | RegExp, query: () => ReactTestInstance[]) {
  for (let moments = 0; moments < 4; moments++) {
    const matches = query();
    if (matches.length > 0) return matches;
    await wait(MOMENT_MS);
  }
  const texts = screen.queryAllByText(/./).map(textOf);
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  throw new Error(`Not in view: ${what}\nTexts: ${texts.join(' | ')}\nLabels: ${labels.join(' | ')}`);
}

export function textOf(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

export async function control(name: string | RegExp) {
  const matches = await found(name, () => screen.queryAllByRole(CONTROLS, { name }));
  if (matches.length > 1) throw new Error(`${matches.length} controls are named ${name}`);
  return matches[0];
}

export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    const found = await control(name);
    await settle(() => fireEvent.press(found));
  }
}

export function field(label: string) {
  const found = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  if (!found) throw new Error(`"${label}" is not a text field`);
  return found;
}

export function type(label: string, text: string) {
  return settle(() => fireEvent.changeText(field(label), text));
}

/** Fails unless the text shows. */
export function see(text: string | RegExp) {
  return found(text, () => screen.queryAllByText(text));
}

export function isShown(text: string | RegExp) {
  return screen.queryAllByText(text).length > 0;
}
