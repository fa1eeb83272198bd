import { OUTCOME_LABELS } from '@/lib/format/words';

import type { Asker } from '../questions';
import { quoted } from '../words/plain';
import { hasRange, isWholeStreet } from './doubtfulNames';
import type { Clause, LineReading } from './clause';
import type { Line } from './lines';
import { isDoNotCall, isSignOff, type Label } from './vocabulary';

interface Section {
  label: Exclude<Label, 'except'>;
  /** `line` is a label with doors of its own, which the next line may or may not carry on. */
  holds: 'nothing' | 'numbers' | 'addresses' | 'line';
  start: Line;
}

function isListing({ label, items }: Clause): boolean {
  return !label && items.length > 0;
}

/** Carries a heading such as "Do not call:" on to the lines below it, and asks where its end is unclear. */
export class Sections {
  /** Each "DNC" that stands alone and turned out to head nothing. It may be about the line above. */
  readonly bareHeadings = new Set<Line>();
  private section: Section | undefined;
  private readonly streetsMet = new Set<string>();

  constructor(private readonly asker: Asker) {}

  close(): void {
    this.section = undefined;
  }

  apply(line: Line, reading: LineReading): LineReading {
    const result = this.labelled(line, reading);
    // A street that only a do-not-call has named may still have its own list to come.
    if (!result.clauses.some(({ label }) => isDoNotCall(label)) || result.clauses.some(isListing))
      result.clauses.forEach(({ street }) => street && this.streetsMet.add(street));
    return result;
  }

  private labelled(line: Line, reading: LineReading): LineReading {
    const { clauses, heading } = reading;
    const { section } = this;
    if (heading || clauses.some(({ label }) => label)) {
      const label = heading ?? clauses.find(({ items }) => items.length > 0)?.label;
      this.section =
        label && label !== 'except' ? { label, holds: heading ? 'nothing' : 'line', start: line } : undefined;
      if (isDoNotCall(heading) && !line.text.includes(':')) this.bareHeadings.add(line);
      return reading;
    }
    if (!section) return reading;
    if (clauses.length === 0) {
      const isWithin = section.holds !== 'line' && !line.followsGap && !isSignOff(line.text);
      const isMissed = isWithin && isDoNotCall(section.label) && reading.unused.length > 0;
      return isMissed ? { ...reading, missesDoNotCall: true } : reading;
    }
    if (!(this.goesOn(section, line, reading) ?? this.ask(section, line))) {
      this.close();
      return reading;
    }
    this.bareHeadings.delete(section.start);
    if (clauses.some(({ street }) => street)) section.holds = 'addresses';
    else if (section.holds !== 'addresses') section.holds = 'numbers';
    return { ...reading, clauses: clauses.map((clause) => ({ ...clause, label: section.label })) };
  }

  /** Undefined if it could be either. */
  private goesOn({ holds }: Section, { followsGap }: Line, { clauses }: LineReading): boolean | undefined {
    const items = clauses.flatMap((clause) => clause.items);
    const streets = clauses.flatMap(({ street }) => street ?? []);
    const isNewStreet = streets.some((street) => !this.streetsMet.has(street));
    if (holds === 'line') {
      const mayGoOn =
        !followsGap && !hasRange(items) && (isNewStreet ? items.length === 1 : items.length > 0);
      return mayGoOn ? undefined : false;
    }
    const isStreetful = streets.length > 0 && isWholeStreet(items);
    if (!isNewStreet) {
      return (followsGap && holds === 'numbers') || (isStreetful && holds !== 'nothing') ? undefined : true;
    }
    if (holds === 'nothing') return this.streetsMet.size > 0 || hasRange(items) ? undefined : true;
    if (hasRange(items)) return followsGap || holds === 'numbers' ? false : undefined;
    return holds === 'addresses' && !followsGap && !isStreetful ? true : undefined;
  }

  private ask({ label }: Section, { text }: Line): boolean {
    const name = OUTCOME_LABELS[label === 'flag' ? 'do_not_call' : label];
    const answer = this.asker.ask({
      id: `section ${text}`,
      topic: 'placing',
      title: `Is ${quoted(text)} still under ${quoted(name)}?`,
      options: { within: name, outside: 'Ordinary' },
    });
    return answer === 'within';
  }
}
