/** Markup that is already safe. Anything else put into `markup` is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = string | number | false | undefined | Markup | readonly Content[];

const ENTITIES: Readonly<Record<string, string>> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function render(content: Content): string {
  if (content === false || content === undefined) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object') return content.map(render).join('');
  return String(content).replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

export function markup(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(strings.reduce((source, text, index) => source + render(contents[index - 1]) + text));
}
