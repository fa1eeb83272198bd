/** ISO 8601 in UTC with milliseconds, so that comparing two strings compares the instants. */
export type Instant = string;

export const EPOCH: Instant = '1970-01-01T00:00:00.000Z';

export function toInstant(time: number | Date): Instant {
  return new Date(time).toISOString();
}

/** `now`, unless that would not come after `previous`: clocks stand still and run backwards. */
export function strictlyAfter(previous: Instant | undefined, now: Instant): Instant {
  return previous === undefined || now > previous ? now : toInstant(Date.parse(previous) + 1);
}

export function latestOf(instants: readonly (Instant | undefined)[]): Instant | undefined {
  let latest: Instant | undefined;
  for (const instant of instants) {
    if (instant !== undefined && (latest === undefined || instant > latest)) latest = instant;
  }
  return latest;
}

export function currentInstant(): Instant {
  return toInstant(Date.now());
}
