import { saysOnlyDoNotCall } from '../words/doNotCall';
import { squashed, wordSet } from '../words/plain';
import { isListedDate } from './listedDates';

export const MEANING_LABELS = { ordinary: 'Ordinary', doNotCall: 'Do not call', leaveOut: 'Leave out' };
/** What a value does to its row. None makes a visit. */
export type Meaning = keyof typeof MEANING_LABELS;

const ORDINARY = wordSet(`available active new valid ok home athome nothome notathome nh unknown unvisited
  notvisited visited contacted returnvisit rv study biblestudy interested notinterested busy done pending none
  normal ordinary disponible activo activa nuevo nueva valido desconocido encasa noencasa ausente visitado
  novisitado revisita estudio pendiente ocupado nointeresado disponivel ativo ativa novo desconhecido emcasa
  naoemcasa naovisitado estudo pendente actif nouveau valide inconnu absent present visite avisiter
  nouvellevisite etude verfugbar aktiv neu offen unbekannt zuhause nichtzuhause besucht angetroffen
  nichtangetroffen ruckbesuch disponibile attivo nuovo sconosciuto assente acasa nonacasa visitato davisitare`);
const REMOVED = wordSet(`delete deleted remove removed duplicate invalid demolished eliminar eliminado borrar
  duplicado noexiste excluir excluido remover apagar naoexiste supprimer supprime asupprimer doublon loschen
  geloscht entfernen doppelt abgerissen elimina eliminare eliminato cancellare duplicato`);
const TICKS = wordSet('x ✓ ✔ ✗ ✘ ☑ ✅ ❌');
const YES = wordSet('1 y yes true s si sim verdadero verdadeiro oui vrai j ja wahr vero');
const NO = wordSet('0 n no false falso nao non faux nein falsch na ☐');

export function isTick(value: string): boolean {
  const word = squashed(value);
  return TICKS.has(word) || (/\D/.test(word) && YES.has(word));
}

export function isTickOrNo(value: string): boolean {
  return isTick(value) || NO.has(squashed(value));
}

/** In a column of statuses, where "x" or "yes" could mean anything. */
export function meaningOfStatus(value: string): Meaning | undefined {
  if (saysOnlyDoNotCall(value)) return 'doNotCall';
  const word = squashed(value);
  if (REMOVED.has(word)) return 'leaveOut';
  return ORDINARY.has(word) || /^[-–—]+$/.test(value) ? 'ordinary' : undefined;
}

/** In a column headed "Do not call", where "Active" could mean anything. */
export function meaningOfFlag(value: string): Meaning | undefined {
  const word = squashed(value.replace(/^([01])[.,]0+$/, '$1'));
  if (YES.has(word) || TICKS.has(word) || saysOnlyDoNotCall(value) || isListedDate(value)) return 'doNotCall';
  return NO.has(word) || /^[-–—]+$/.test(value) ? 'ordinary' : undefined;
}
