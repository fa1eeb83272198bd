import type { Instant } from '@/lib/basics/instants';

import type { Asker } from '../questions';
import { cellText, type Row } from '../sheet';
import { takeTown } from '../towns';
import { UNIT_WORD } from '../words/addressParts';
import { STARRED, withoutDoNotCall } from '../words/doNotCall';
import { quoted, tidy } from '../words/plain';
import { remembering } from '../words/remembering';
import { sampleOf } from './columns';
import { isOwnExport } from './findTable';
import { columnsWith, JOBS, type Job } from './jobs';
import { layoutId, type Layout } from './layouts';
import { orderOfDates, readListedDate, type DateOrder } from './listedDates';
import { readPin, splitPin } from './pins';
import { splitAddress, usualSide, type NumberSide, type SplitAddress } from './wholeAddress';

const SIDES = { before: 'Before the street', after: 'After the street' };
const DATE_ORDERS = { dayFirst: 'Day first', monthFirst: 'Month first' };
const UNIT_PREFIX = new RegExp(`^(?:${UNIT_WORD}(?:\\. ?| )|# ?)(?=[^ ]+$)`, 'i');
const BEFORE_HOUSE_NAME = /(?<=\d)(?=[a-z]{3}[a-z ])/i;
const DITTO = /^(?:["”〃]|''|ditt?o|[ií]dem)$/i;
/** A program that takes a column for amounts writes house 12 as "12.0", and 1830 as "1,830". */
const AS_AMOUNT = /^(\d{1,3}),(\d{3})(?:\.0+)?$|^(\d+)[.,]00?$/;
/** What people and programs put in a cell that has no value. */
const NO_VALUE = /^(?:[-–—?.]+|#?n\/a|null|none|nan|#[a-z/0]+[!?])$/i;
/** "No. 4", "#4" and "4." are all house 4, so that a mark on one is not lost on a twin. */
const AROUND_NUMBER = /^(?:n[or°º]\.? ?|# ?|')(?=\d)|(?<=\d)[.,]$/gi;
const RANGE_HEADING = /^(?:from|to|start|end|von|hasta)(?: (?:no\.?|number|house))?$/i;

/** Reads one value at a time from a table's rows. Columns that share a job are read as one. */
export class RowCells {
  /** Doorbook wrote it, so each cell is a house's number or unit exactly, however odd. */
  readonly isExact: boolean;
  /** Its numbers are the ends of ranges, under "From" and "To". */
  readonly holdsRanges: boolean;
  private readonly columns: Record<Job, number[]>;
  private readonly tidied = remembering(tidy);
  private readonly side: NumberSide;
  private readonly dateOrder: DateOrder | undefined;

  constructor(
    { table, jobs }: Layout,
    private readonly asker: Asker,
  ) {
    this.columns = Object.fromEntries(JOBS.map((job) => [job, columnsWith(jobs, job)])) as Record<
      Job,
      number[]
    >;

    this.isExact = isOwnExport(table);
    this.holdsRanges = this.columns.number.some((at) => RANGE_HEADING.test(table.headings[at] ?? ''));

    const addresses = this.columns.address.flatMap((column) => sampleOf(table, column));
    this.side = usualSide(addresses);
    if (addresses[0] !== undefined && !(this.has('street') && this.has('number'))) {
      const question = { id: `side ${layoutId(table)}`, title: 'House number', detail: quoted(addresses[0]) };
      this.side =
        asker.ask({ ...question, topic: 'layout', options: SIDES, suggested: this.side }) ?? this.side;
    }

    const dates = orderOfDates(
      columnsWith(jobs, 'since', 'doNotCall')
        .flatMap((at) => sampleOf(table, at, Infinity))
        .filter((text) => text.length > 5),
    );
    this.dateOrder =
      'order' in dates
        ? dates.order
        : asker.ask({
            id: `dates ${layoutId(table)}`,
            topic: 'layout',
            title: 'Do-not-call dates',
            detail: quoted(dates.unclear),
            options: DATE_ORDERS,
          });
  }

  has(job: Job): boolean {
    return this.columns[job].length > 0;
  }

  text(cells: Row, job: Job, joint = ' '): string {
    const text = this.asTyped(cells, job, joint);
    // A new line in an address does the work of a comma.
    return text && this.tidied(job === 'address' ? text.trim().replace(/,?\r?\n/g, ', ') : text);
  }

  note(cells: Row): string {
    return this.asTyped(cells, 'note', '\n');
  }

  /** Whether the spreadsheet took what was typed for a date, as it does "3/12". */
  becameDate(cells: Row, job: Job): boolean {
    return this.columns[job].some((column) => cells[column] instanceof Date);
  }

  /** `isMarked` says that a cell may end in a do-not-call mark, which is no part of the address. */
  address(cells: Row, isMarked: boolean): SplitAddress {
    const part = (job: Job, joint?: string): string => {
      const text = this.text(cells, job, joint);
      if (text === '' || (!this.isExact && NO_VALUE.test(text))) return '';
      return isMarked ? withoutDoNotCall(text).replace(STARRED, '') : text;
    };
    if (this.isExact)
      return { street: part('street'), number: part('number'), unit: part('unit') || undefined };
    const street = part('street').replace(DITTO, '');
    const number = part('number', '')
      .replace(AROUND_NUMBER, '')
      .replace(BEFORE_HOUSE_NAME, ' ')
      .replace(AS_AMOUNT, '$1$2$3');
    const wholeText = street && number ? '' : part('address', ', ');
    const whole = wholeText ? splitAddress(takeTown(wholeText, this.asker).rest, this.side) : undefined;
    const unit = part('unit').replace(UNIT_PREFIX, '').replace(AS_AMOUNT, '$1$2$3') || whole?.unit;
    const floor = part('floor');
    const bareFloor = /^\d+$/.test(floor) ? `Floor ${floor}` : floor;
    return {
      street: street || (whole?.street ?? ''),
      number: number || (whole?.number ?? ''),
      unit: (floor && unit ? `${floor} ${unit}` : (unit ?? bareFloor)) || undefined,
    };
  }

  pin(cells: Row): ReturnType<typeof readPin> {
    const both = this.text(cells, 'pin');
    return both
      ? readPin(...splitPin(both))
      : readPin(this.asTyped(cells, 'lat', ''), this.asTyped(cells, 'lng', ''));
  }

  since(cells: Row): Instant | undefined {
    const { dateOrder } = this;
    if (!dateOrder) return undefined;
    return (['since', 'doNotCall'] as const)
      .map((job) => readListedDate(this.text(cells, job), dateOrder))
      .find(Boolean);
  }

  private asTyped(cells: Row, job: Job, joint: string): string {
    let text = '';
    for (const column of this.columns[job]) {
      const cell = cells[column];
      if (cell) text += (text && joint) + cellText(cell);
    }
    return text;
  }
}
