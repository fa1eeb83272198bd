import { isHouseNumber } from '../words/addressParts';
import { mentionsDoNotCall } from '../words/doNotCall';
import { isStreetKind, looksLikeStreet } from '../words/streets';
import { most, sampleOf } from './columns';
import { isOwnExport, type Table } from './findTable';
import { senseOf, type Sense } from './headings';
import { SHARED_JOBS, type Job } from './jobs';
import { isTick, isTickOrNo, meaningOfStatus } from './meanings';
import { splitPin } from './pins';
import { areShortMarks, countsRows, isName, repeatsNames } from './samples';
import { isWholeAddress } from './wholeAddress';

interface Column {
  heading: string;
  sense: Sense | undefined;
  sample: readonly string[];
  job: Job;
}

const ONE_EACH = [
  'street',
  'number',
  'address',
  'floor',
  'since',
  'territory',
  'territoryNumber',
  'category',
  'town',
  'lat',
  'lng',
  'pin',
] as const;

/** A letter belongs to the house number before it, or else is a door on a floor. */
const SUFFIX_AFTER: Partial<Record<Job, Job>> = { number: 'number', floor: 'unit', unit: 'unit' };
const COORDINATE = /^[-−]?\d{1,3}[.,]\d{2,}$/;
const SHORT_NUMBER = /^[a-z]{0,2}-?\d{1,5}[a-z]?$/i;

class Guess {
  readonly columns: Column[];

  constructor(private readonly table: Table) {
    this.columns = table.headings.map((heading, index) => ({
      heading,
      sense: senseOf(heading),
      sample: sampleOf(table, index),
      job: 'none',
    }));
  }

  byHeadings(): void {
    ONE_EACH.forEach((job) => this.give(job, this.headed(job)));
    this.give('town', this.headed('district'));
    if (!this.doing('territory')) this.give('territoryNumber', this.headed('territoryId'));
    this.columns.forEach((column) => {
      const { sense, sample } = column;
      if (SHARED_JOBS.includes(sense)) column.job = sense as Job;
      // A staircase and a door tell households apart only together.
      if (sense === 'unit' || (sense === 'division' && (!most(sample, isName) || this.isSparse(column))))
        column.job = 'unit';
      // "Dir" is short for a dirección too.
      if (sense === 'streetKind' && most(sample, isWholeAddress)) column.sense = undefined;
      // A province is on every row.
      if (sense === 'state' && (sample.some(meaningOfStatus) || this.isSparse(column))) column.job = 'status';
      if (sense === 'date' && this.before(column)?.job === 'doNotCall') this.give('since', column);
    });
    // With nothing else to mark them, having a date is what makes a do-not-call.
    const since = this.doing('since');
    if (since && mentionsDoNotCall(since.heading.replace(/date|since/i, ' ')) && !this.doing('status'))
      this.give('doNotCall', since);
    const territory = isOwnExport(this.table) ? undefined : this.doing('territory');
    if (territory?.sample.every((value) => SHORT_NUMBER.test(value))) this.give('territoryNumber', territory);
  }

  /** "Address" may hold only streets, "Street" whole addresses, and "#" only the rows' numbers. */
  settleAddress(): void {
    const named = this.doing('street') ?? this.doing('address');
    const isWhole = named !== undefined && most(named.sample, isWholeAddress);
    const counts = this.columns.filter(({ sense, sample }) => sense === 'count' && sample.length > 0);
    const numbers = counts.find(({ sample }) => !countsRows(sample, isWhole));
    // In "Calle, Número, Portal" and "Rua, Nº, Casa", the last is within the house.
    const inner = this.doing('number');
    if (inner && numbers && this.before(numbers) === named && this.before(inner) === numbers && !isWhole)
      inner.job = 'unit';
    this.give('number', numbers ?? (isWhole ? undefined : counts.at(-1)));

    const number = this.doing('number');
    if (!named) return;
    const repeatsNumber = number !== undefined && isWhole && this.holds(named, number);
    if (repeatsNumber) number.job = 'none';
    if (number && !repeatsNumber) named.job = 'street';
    else if (this.doing('address') && named.job === 'street') named.job = 'none';
    else if (isWhole) named.job = 'address';

    this.columns.forEach((column) => {
      const { sense, sample, job } = column;
      const isKind = job === 'none' && this.before(column) === named && most(sample, isStreetKind);
      if ((sense === 'streetKind' || isKind) && named.job === 'street') column.job = 'street';
      else if (sense === 'suffix') column.job = SUFFIX_AFTER[this.before(column)?.job ?? 'none'] ?? 'none';
      else if (sense === 'division' && named.job === 'address' && sample.some(looksLikeStreet))
        column.job = 'address';
    });
  }

  addressByValues(): void {
    if (!this.doing('street') && !this.doing('address')) {
      this.give(
        'address',
        this.unknown(({ sample }) => most(sample, isWholeAddress)),
      );
      if (this.doing('address')) return;
      this.give(
        'street',
        this.unknown(({ sample }) => most(sample, looksLikeStreet)) ??
          this.unknown(({ sample }) => repeatsNames(sample)),
      );
    }
    if (this.doing('address') || this.headed('count')) return;
    const isNumber = ({ sample }: Column): boolean => most(sample, isHouseNumber);
    const unsorted = this.unknown((column) => isNumber(column) && !countsRows(column.sample, false));
    this.give('number', unsorted ?? this.unknown(isNumber));
  }

  othersByValues(): void {
    const isCoordinate = ({ sample }: Column): boolean => most(sample, (value) => COORDINATE.test(value));
    const lat = this.unknown(isCoordinate);
    const lng = lat && this.columns[this.columns.indexOf(lat) + 1];
    if (lng && !lng.sense && isCoordinate(lng) && !this.table.isRecognised) {
      this.give('lat', lat);
      this.give('lng', lng);
    }
    this.give(
      'pin',
      this.unknown(({ sample }) => most(sample, (value) => splitPin(value)[1])),
    );
    // Marks under a heading that we cannot read may be do-not-calls, so they are asked about.
    const isMarks = (column: Column): boolean =>
      most(column.sample, meaningOfStatus) ||
      (column.sample.some(isTick) && most(column.sample, isTickOrNo)) ||
      (areShortMarks(column.sample) && (!this.table.isRecognised || this.isSparse(column)));
    for (let marks = this.unknown(isMarks); marks; marks = this.unknown(isMarks)) marks.job = 'status';
  }

  private before(column: Column): Column | undefined {
    return this.columns[this.columns.indexOf(column) - 1];
  }

  private isSparse(column: Column): boolean {
    const at = this.columns.indexOf(column);
    return column.sample.length > 0 && !most(this.table.body, ({ cells }) => cells[at]);
  }

  private doing(job: Job): Column | undefined {
    return this.columns.find((column) => column.job === job);
  }

  private headed(sense: Sense): Column | undefined {
    const all = this.columns.filter((column) => column.sense === sense);
    return all.find(({ sample }) => sample.length > 0) ?? all[0];
  }

  private unknown(test: (column: Column) => boolean): Column | undefined {
    return this.columns.find((column) => !column.sense && column.job === 'none' && test(column));
  }

  private give(job: Job, column: Column | undefined): void {
    if (column && !this.doing(job)) column.job = job;
  }

  private holds(whole: Column, part: Column): boolean {
    const [wholeAt, partAt] = [this.columns.indexOf(whole), this.columns.indexOf(part)];
    return most(this.table.body.slice(0, whole.sample.length), ({ cells }) => {
      const number = String(cells[partAt] ?? '');
      return number === '' || String(cells[wholeAt]).split(/[ ,]/).includes(number);
    });
  }
}

/** Each column's job, from its heading and, where that says too little, its values. */
export function guessJobs(table: Table): Job[] {
  const guess = new Guess(table);
  guess.byHeadings();
  guess.addressByValues();
  guess.settleAddress();
  guess.othersByValues();
  // Our own notes cell holds visits and people, which are no note on the house.
  return guess.columns.map(({ job }) => (job === 'note' && isOwnExport(table) ? 'none' : job));
}
