import { plain, wordSet } from './plain';

/** Each kind of street with its short forms. */
const SPELLINGS = [
  'street st str strasse',
  'road rd',
  'avenue ave av avenida avda',
  'lane ln',
  'drive dr',
  'close cl',
  'court ct',
  'crescent cres',
  'place pl',
  'square sq',
  'terrace tce terr',
  'gardens gdns',
  'grove gr',
  'circle cir',
  'highway hwy',
  'parkway pkwy',
  'boulevard blvd bd',
  'route rte',
  'calle c cll',
  'carrera cra',
  'rua r',
  'travessa tv',
  'north n',
  'south s',
  'east e',
  'west w',
];
const SPELLED_OUT = new Map(
  SPELLINGS.flatMap((line) => line.split(' ').map((word, _index, [full = word]) => [word, full] as const)),
);

const KINDS_AT_END = wordSet(`street road avenue lane drive close court crescent place square terrace gardens
  grove circle highway parkway boulevard way walk row hill hills park view rise mews green parade side trail
  loop alley quay wharf vale croft meadow meadows field fields gate end yard heights ridge cove chase pike
  path bank estate esplanade approach circus village circuit promenade crossing point`);
/** A pattern for the kinds that hardly any town's name has, unlike Park or Hill. */
export const SURE_KIND =
  '(?:street|st|road|rd|avenue|ave?|lane|ln|drive|dr|close|court|ct|crescent|cres|place|pl|terrace|circle|cir|parkway|pkwy|boulevard|blvd|way)\\.?';
const KINDS_AT_START =
  wordSet(`calle carrera avenue camino paseo plaza pasaje callejon calzada privada cerrada
  carretera ronda travesia diagonal transversal jiron carrer rua travessa alameda estrada rodovia praca largo
  beco viela rue boulevard chemin impasse allee place quai route cours square via viale corso piazza piazzale
  vicolo strada contrada highway`);
/** Kinds that are written as one word with the name: "Kingsway", "Mühlenweg". */
const JOINED_KIND =
  /.(sway|roadway|straat|laan|street|weg|gasse|allee|platz|ring|damm|ufer|steig|pfad|markt|graben|chaussee)$/;
/** No street's name has more, which also bounds the search for one. */
export const MOST_STREET_WORDS = 8;
const DIRECTIONS = wordSet('north south east west ne nw se sw');
/** Words that are no name by themselves, so that the number after them belongs to the street: "Route 9". */
const BEFORE_OWN_NUMBER = wordSet('road street lane fm sr cr');
const LINKS = wordSet('de des del du da do dos das di of el');

function streetWords(name: string): string[] {
  return plain(name)
    .replace(/ß/g, 'ss')
    .replace(/'/g, '')
    .split(/[\s.,/-]+/)
    .filter(Boolean)
    .map((word) => SPELLED_OUT.get(word) ?? word.replace(/str(asse)?$/, 'street'));
}

/** Equal for "Oak Rd.", "oak road" and "OAK ROAD". */
export function looseStreetKey(name: string): string {
  return streetWords(name).join(' ') || name;
}

export function isStreetKind(word: string): boolean {
  return KINDS_AT_END.has(looseStreetKey(word));
}

/** "Elm Street" or "Main St NW", but not "Street". */
export function endsLikeStreet(name: string): boolean {
  const words = streetWords(name);
  if (words.length > 2 && DIRECTIONS.has(words.at(-1) ?? '')) words.pop();
  const last = words.at(-1) ?? '';
  if (KINDS_AT_END.has(last)) return words.length > 1;
  const whole = words.join(' ');
  return JOINED_KIND.test(whole) && !/^(b|du|sp)ring$/.test(whole);
}

/** "Rua Azul" or "Straße des 17. Juni". */
export function startsLikeStreet(name: string): boolean {
  const [first = '', second] = streetWords(name);
  return (
    second !== undefined && (KINDS_AT_START.has(first) || (first === 'street' && /^de[sr]$/.test(second)))
  );
}

export function looksLikeStreet(name: string): boolean {
  const unnumbered = name.replace(/ \d+[a-z]?$/i, '');
  return (
    endsLikeStreet(unnumbered) || startsLikeStreet(name) || (unnumbered !== name && needsNumber(unnumbered))
  );
}

/** Whether a number after these words is still part of the name: "Calle", "County Road", "Straße des". */
export function needsNumber(start: string): boolean {
  const words = streetWords(start);
  if (words.length > 1 && LINKS.has(words.at(-1) ?? ''))
    return startsLikeStreet(start) || words[0] === 'platz';
  if (words.length === 1)
    return words.every((word) => KINDS_AT_START.has(word) || BEFORE_OWN_NUMBER.has(word));
  return /^(county|state|us|rural) (road|route|highway)$/.test(words.join(' '));
}
