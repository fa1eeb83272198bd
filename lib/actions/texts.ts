import type { Field, TextRule } from '@/lib/records/fields/field';
import { FIELDS } from '@/lib/records/fields/table';
import { asStored, textProblem, type FieldProblems } from '@/lib/records/limits';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

// A record's texts on their way between a form and the store, by the rules of the field table.

type TextName<Table> = {
  [Name in keyof Table]: Table[Name] extends { kind: 'text' } ? Name : never;
}[keyof Table];

export type TextsOf<C extends TreeCollection> = Pick<
  RecordOf[C],
  TextName<(typeof FIELDS)[C]> & keyof RecordOf[C]
>;

function eachText<T>(
  collection: TreeCollection,
  texts: object,
  convert: (rule: Field & TextRule, text: string) => T,
): Record<string, T> {
  const converted: Record<string, T> = {};
  for (const [name, field] of Object.entries<Field>(FIELDS[collection])) {
    if (field.kind === 'text')
      converted[name] = convert(field, (texts as Record<string, string>)[name] ?? '');
  }
  return converted;
}

/** As a form holds them: an absent one is empty. */
export function typedTexts<C extends TreeCollection>(
  collection: C,
  texts: Partial<TextsOf<C>> = {},
): Required<TextsOf<C>> {
  return eachText(collection, texts, (_rule, text) => text) as Required<TextsOf<C>>;
}

export function textProblems<C extends TreeCollection>(
  collection: C,
  texts: Partial<TextsOf<C>>,
): FieldProblems {
  return eachText(collection, texts, textProblem);
}

/** As a record holds them: an optional one that is empty is absent. */
export function storedTexts<C extends TreeCollection>(collection: C, texts: Partial<TextsOf<C>>): TextsOf<C> {
  return eachText(
    collection,
    texts,
    (rule, text) => asStored(rule, text) || (rule.optional ? undefined : ''),
  ) as TextsOf<C>;
}
