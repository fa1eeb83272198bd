import { plain } from './plain';

/** How people write it, for plain text. Each space stands for any joint: "do-not-call", "DoNotCall". */
export const DO_NOT_CALL_PHRASES = [
  "(?:do not|don'?t|never|not to) (?:call|knock|visit|ring|disturb|contact|return|(?:go|come)(?: back)?(?: to)?)(?:'?s)?",
  'no (?:more )?(?:call|knock|visit)(?:ing|s)?',
  "d[./]?n[./]?[ckv](?:'?s)?",
  'no (?:visitar|visite|llamar|tocar|pasar|molestar|predicar|volver)',
  'nao (?:visitar|visite|bater|bata|chamar|tocar|pregar|voltar)',
  '(?:a )?ne (?:pas|plus) (?:visiter|frapper|sonner|passer|deranger|appeler|rendre visite)',
  'npv',
  'nicht (?:mehr )?(?:besuchen|klingeln|vorsprechen|aufsuchen|bearbeiten|lauten)',
  'keine? besuche?',
  '(?:da )?non (?:visitare|suonare|bussare|citofonare|passare|disturbare)',
];
export const DO_NOT_CALL_SIGNS = '🚫|⛔|🛑';
/** Beside a number, it may mean anything. */
export const STARRED = / ?[*❌]{1,3}$/;

export function anyOf(phrases: readonly string[]): string {
  return phrases.join('|').replace(/ /g, '[ _-]?');
}

const PHRASE = `(?:\\b(?:${anyOf(DO_NOT_CALL_PHRASES)})(?![a-z])|${DO_NOT_CALL_SIGNS})`;
const MENTION = new RegExp(PHRASE);
const WHOLE = new RegExp(`^[ *(!]*${PHRASE}[ *).:!]*$`);
const AT_END = new RegExp(`[ ,;:*([-]{0,4}${PHRASE}[ *).!\\]]{0,4}$`);
/** Every phrase has one of these, and most cells have none, which spares them the slow search. */
const MAY_MENTION = /\bn[oaãeip]|d[./o]?n|kein|🚫|⛔|🛑/i;

export function mentionsDoNotCall(text: string): boolean {
  return MAY_MENTION.test(text) && MENTION.test(plain(text.normalize('NFC').replace(/\s+/g, ' ')));
}

export function saysOnlyDoNotCall(text: string): boolean {
  return WHOLE.test(plain(text));
}

/** "12 (DNC)" without its mark. */
export function withoutDoNotCall(text: string): string {
  return MAY_MENTION.test(text) ? text.slice(0, AT_END.exec(plain(text))?.index) : text;
}
