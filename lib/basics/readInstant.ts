import { toInstant, type Instant } from './instants';

/** As the app writes it, on a day that needs no calendar to check. Nearly every time in a file is one of these. */
const SURELY_VALID =
  /^[12]\d{3}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const WITH_OFFSET =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/i;
/** Later years would need more digits once stamped, and would no longer sort as text. */
const SORTABLE = /^[0-8]/;

/** Most visits bear the same time twice: when they were made, and when they were logged. */
let lastValid: Instant | undefined;

/** An ISO 8601 time with any offset, in the app's own form. Undefined if there is no such time. */
export function readInstant(text: string): Instant | undefined {
  if (text === lastValid || SURELY_VALID.test(text)) return (lastValid = text);
  const match = WITH_OFFSET.exec(text);
  if (!match) return undefined;
  const [, day, minute, second = '00', fraction = '', sign, hours = 0, minutes = 0] = match;
  const onTheClock = `${day}T${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
  const time = Date.parse(onTheClock);
  // Date.parse turns 30 February into 2 March, so see whether it comes back the same.
  if (Number.isNaN(time) || toInstant(time) !== onTheClock) return undefined;
  const offset = (Number(hours) * 60 + Number(minutes)) * (sign === '-' ? -60_000 : 60_000);
  const instant = offset === 0 ? onTheClock : toInstant(time - offset);
  return SORTABLE.test(instant) ? instant : undefined;
}

export function instantProblem(text: string): string {
  return WITH_OFFSET.test(text)
    ? 'is an impossible date'
    : 'needs a date, a time and an offset, as in 2027-01-07T10:42:00Z';
}
