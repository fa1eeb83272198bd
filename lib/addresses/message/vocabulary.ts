import type { Outcome } from '@/lib/records/types';

import { anyOf, DO_NOT_CALL_PHRASES, DO_NOT_CALL_SIGNS } from '../words/doNotCall';
import { plain, wordSet } from '../words/plain';

/** What a message says of some doors. `flag` is a standing do-not-call, and `do_not_call` the visit that made one. */
export type Label = Outcome | 'flag' | 'except';

export function isDoNotCall(label: Label | undefined): boolean {
  return label === 'flag' || label === 'do_not_call';
}

const FLAG = `(?:${anyOf(DO_NOT_CALL_PHRASES)})`;

/** Patterns for plain text, in the order in which they are tried. */
export const LABEL_PATTERNS: Record<Label, string> = {
  do_not_call: `new ${FLAG}`,
  flag: `${FLAG}(?: list)?|avoid|(?:stay|keep) away(?: from)?|${DO_NOT_CALL_SIGNS}`,
  not_at_home: anyOf([
    "not (?:at )?home(?:'?s)?",
    "n[./]?a?h(?:'?s)?",
    'no (?:answers?|reply)',
    'no(?:body| one) (?:was )?(?:at home|home|in|answered)',
    'not in',
    '(?:no|nadie) en casa',
    'no estaban?',
    'ausentes?',
    '(?:nao|ninguem) em casa',
    'absente?s?',
    'nicht (?:zu hause|angetroffen)',
    'assent[ei]',
    'non (?:a|in) casa',
  ]),
  not_interested: anyOf([
    'not interested',
    'no interest',
    'n[./]?i',
    'no (?:les? )?interesa(?:d[oa]s?)?',
    'nao interessad[oa]s?',
    'sem interesse',
    'pas interessee?s?',
    'kein interesse',
    'nicht interessiert',
    'non interessat[oaie]',
  ]),
  literature_left: anyOf([
    '(?:left|placed) (?:an? )?(?:literature|tracts?|magazines?|leaflets?|brochures?|invitations?)',
    '(?:literature|tracts?|magazines?) (?:left|placed)',
    'literature',
    'placed',
  ]),
  conversation: anyOf([
    '(?:spoken?|talked)(?: to| with)?',
    'conversations?',
    'answered',
    'contacted',
    '(?:at )?home(?=:| \\d|,|$)',
    'habl(?:e|amos)',
    'atendi(?:o|eron|dos?)',
    'convers(?:ei|amos)',
    'atendeu',
    'parle',
    'gesprochen',
    'angetroffen',
    'parlato',
  ]),
  except: anyOf(['except(?: for|o)?', 'excluding', 'but not', 'exceto', 'sauf', 'au(?:ss|ß)er', 'tranne']),
};

/** Words that no street's name has. */
const TALK =
  wordSet(`i i'm i've i'll you you're we we're we'll he she they me my your their them is are was were
  be been have has had did does can could would should here here's there there's this that these those it it's
  please thanks thank thx cheers hi hello hey dear sorry see meet call text phone tel at for to on from
  with but not no since about before after until by opposite behind near beside if when what who said asked
  as also just hola gracias aqui favor tu te estas ola oi obrigado obrigada segue seu voce bonjour salut merci
  voici ton vous je hallo danke bitte hier dein ist ich ciao grazie ecco tuo`);
/** Words that a street may have, such as "Friday Street", but that make a doubtful name mere talk. */
const LIKELY_TALK =
  wordSet(`today yesterday tomorrow tonight morning afternoon evening monday tuesday wednesday
  thursday friday saturday sunday mon tue wed thu fri sat sun january february march april may june july august
  september october november december ok okay yes good great done finished enjoy love regards best back due sent
  territory streets addresses doors houses total page note notes map all rest others only odd odds even evens
  nb ps ojo nota obs atencion atencao attention achtung attenzione`);
/** They can follow talk, as in "Can you do Oak Road", but also stand inside a name, as in "Rua do Sol". */
const LEAD_INS = wordSet('do did work cover take try finish got and also then');
const GREETING =
  /^(?:(?:many )?thank|thx|cheers|regards|best\b|love\b|see you|enjoy|have a|sent from|gracias|saludos|obrigad|merci|danke|grazie)/;

function bare(word: string): string {
  return plain(word).replace(/[.!?]+$/, '');
}

export function isTalk(word: string): boolean {
  return TALK.has(bare(word));
}

export function isLeadIn(word = ''): boolean {
  return LEAD_INS.has(bare(word));
}

export function isLikelyTalk(word: string): boolean {
  return isTalk(word) || LIKELY_TALK.has(bare(word));
}

export function isSignOff(line: string): boolean {
  return GREETING.test(plain(line));
}

export const TERRITORY_WORD = '(?:territory|territorio|territoire|gebiet|terr|map|mapa)';
export const TERRITORY_NUMBER = `${TERRITORY_WORD}\\.?:? ?(?:(?:number|numero|no|nr|n°)\\.? ?|# ?)?([a-z]{0,2}-?\\d{1,5}[a-z]?)\\b`;
