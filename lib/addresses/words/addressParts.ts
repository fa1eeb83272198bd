import { plain, squashed, wordSet } from './plain';
import { SURE_KIND } from './streets';

// Patterns for plain text, shared by a whole address in a cell and a door in a message.

/** No address is this long, and the search for its parts need not be either. */
export const LONGEST_ADDRESS = 300;

export const UNIT_WORD =
  '(?:apartments?|apartamento|appartement|apto|appt|apts?|ap|units?|flats?|suite|ste|depto|dpto|interno|int|wohnung|whg|piso|lot|room|rm|spc|trlr)';

/** The 4B of "12 Oak St 4B", which has its house number already. */
export const BARE_UNIT = `(?=\\d)(?<=^\\d[^ ,]* [^,:]{1,40}(?<!county|state) ${SURE_KIND} )\\d{1,3}[a-z](?![\\w/-]|,? \\d)`;

/** "12", "4a", "E4", "12-B", "127B-15", "120/3", "421 1/2", "12 bis". */
export const HOUSE_NUMBER =
  '(?!\\d+(?:st|nd|rd|th|er|eme)\\b)[a-z]?\\d{1,6}(?:bis|ter|[a-z])?(?:[-/](?:\\d{1,6}[a-z]?|[a-z]\\b)){0,3}(?: 1/2| ?[¼½¾]| (?:bis|ter)\\b)?';

export const DOOR_ON_FLOOR = '(?:[a-h]|\\d°|izq[a-z]*|dcha|der[a-z]*|esq[a-z]*|dto)';

/** "2º B", "3º Esq", "1º 2ª". */
export const FLOOR_AND_DOOR = `\\d{1,2}\\.?° ?${DOOR_ON_FLOOR}`;

export const BRITISH_POSTCODE = '[a-z]{1,2}\\d[a-z\\d]? \\d[a-z]{2}';

export const WITHOUT_NUMBER = 's/n[o°]?';

const NUMBERLESS = wordSet('sn sno snc sinnumero semnumero sansnumero ohnenummer senzanumero nonumber');

/** "S/N" and its kin, which name a door without telling it from the next. */
export function isNumberless(number: string): boolean {
  return !/\d/.test(number) && NUMBERLESS.has(squashed(number));
}

const ONLY_NUMBER = new RegExp(`^${HOUSE_NUMBER}$`);

export function isHouseNumber(text: string): boolean {
  return ONLY_NUMBER.test(plain(text));
}
