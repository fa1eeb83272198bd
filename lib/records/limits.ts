import { characterCount } from './text';

export interface TextRule {
  label: string;
  max: number;
  required?: boolean;
  /** A note has several lines and is kept exactly as typed. Other text loses its outer spaces. */
  isNote?: boolean;
}

/** The one statement of each text field's rules, for forms, actions and import. */
export const TEXT_RULES = {
  territoryName: { label: 'Name', max: 60, required: true },
  territoryNumber: { label: 'Number', max: 20 },
  town: { label: 'Town', max: 80 },
  territoryNotes: { label: 'Notes', max: 4000, isNote: true },
  streetName: { label: 'Street name', max: 80, required: true },
  houseNumber: { label: 'House number', max: 40, required: true },
  building: { label: 'Building', max: 40, required: true },
  unit: { label: 'Unit', max: 20 },
  personLabel: { label: 'Person label', max: 80, required: true },
  notes: { label: 'Conversation notes', max: 4000, isNote: true },
  interests: { label: 'Interests', max: 4000, isNote: true },
  requests: { label: 'Requests', max: 4000, isNote: true },
} as const satisfies Record<string, TextRule>;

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
