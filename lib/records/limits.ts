import { characterCount } from '@/lib/basics/text';
import type { TextRule } from '@/lib/records/fields/field';

export const MAX_HOUSES_AT_ONCE = 500;

export function asStored(rule: TextRule, text: string): string {
  const trimmed = text && text.trim();
  return rule.isNote && trimmed !== '' ? text : trimmed;
}

export function textProblem(rule: TextRule, text: string): string | undefined {
  const kept = asStored(rule, text);
  if (rule.required && kept === '') return `${rule.label} required`;
  const excess = kept.length > rule.max ? characterCount(kept) - rule.max : 0;
  if (excess <= 0) return undefined;
  return `${rule.label} can hold ${rule.max.toLocaleString('en')} characters. Remove ${excess.toLocaleString('en')}.`;
}

export type FieldProblems = Readonly<Record<string, string | undefined>>;

/** Refuses what was typed, with a message for each field at fault. */
export class InputError extends Error {
  constructor(readonly problems: FieldProblems) {
    super(Object.values(problems).find(Boolean));
  }
}

export function refuseIfAny(problems: FieldProblems): void {
  if (Object.values(problems).some(Boolean)) throw new InputError(problems);
}
