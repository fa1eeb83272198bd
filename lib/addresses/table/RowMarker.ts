import { cellText, rowText, type NumberedRow, type Row } from '../sheet';
import { mentionsDoNotCall, saysOnlyDoNotCall, STARRED, withoutDoNotCall } from '../words/doNotCall';
import { quoted, squashed, tidy } from '../words/plain';
import { hintsAtRefusal } from '../words/refusals';
import { remembering } from '../words/remembering';
import { columnName } from './columns';
import { isOwnExport } from './findTable';
import { senseOf } from './headings';
import { columnsWith } from './jobs';
import type { Layout } from './layouts';
import { isListedDate } from './listedDates';
import type { Mark, Marks } from './Marks';
import { isTick, meaningOfFlag, meaningOfStatus } from './meanings';

/** Finds all that could make a table's row a do-not-call, in whichever column or heading it stands. */
export class RowMarker {
  /** Set if the file, the sheet or its title is named for do-not-calls. */
  readonly wholeSheet: Mark | undefined;
  private section: { heading: string; mark: Mark; lastRow?: number } | undefined;
  private readonly readers: ((text: string) => Mark | undefined)[] = [];
  private readonly dateColumns: number[];
  private readonly holdsRemarks: boolean[];

  constructor(
    private readonly layout: Layout,
    fileName: string,
    private readonly marks: Marks,
  ) {
    const { table, jobs } = layout;
    this.dateColumns = columnsWith(jobs, 'since').filter((at) => mentionsDoNotCall(columnName(table, at)));
    this.holdsRemarks = jobs.map(
      (job, at) =>
        !isOwnExport(table) &&
        (job === 'none' ? (senseOf(table.headings[at] ?? '') ?? 'note') : job) === 'note',
    );
    const hasOwnMarks = columnsWith(jobs, 'status', 'doNotCall').length > 0;
    const name = [table.name, ...table.titles.map(({ cells }) => rowText(cells)), fileName]
      .map(tidy)
      .find(hasOwnMarks ? saysOnlyDoNotCall : mentionsDoNotCall);
    this.wholeSheet =
      name === undefined
        ? undefined
        : marks.get({
            id: `all of ${table.name}`,
            topic: 'status',
            title: `Every row of ${quoted(name)}`,
            where: 'The list’s title',
            suggested: saysOnlyDoNotCall(name) ? 'doNotCall' : undefined,
          });
  }

  /** For a row that says only "Do not call", and so heads those below it. */
  openSection(heading: string, at: number): void {
    this.section = { heading, mark: this.sectionMark(heading, `Below row ${at}`, 'doNotCall') };
  }

  marksOf({ at, cells, comments }: NumberedRow): Mark[] {
    const { jobs } = this.layout;
    const found: Mark[] = this.wholeSheet ? [this.wholeSheet] : [];
    for (let column = 0; column < cells.length; column += 1) {
      const cell = cells[column];
      // No two coordinates are alike, so remembering them would save nothing.
      const isCoordinate = (jobs[column] === 'lat' || jobs[column] === 'lng') && !Number.isNaN(Number(cell));
      if (!cell || isCoordinate) continue;
      const read = (this.readers[column] ??= remembering((text) => this.markIn(column, text)));
      const mark = read(cellText(cell));
      if (mark) found.push(mark);
    }
    comments?.forEach((comment) => found.push(...this.marksInComment(tidy(comment))));
    const { section } = this;
    if (section) {
      // An empty row may or may not be the end of what a heading covers.
      if (section.mark.suggested && at > (section.lastRow ?? at) + 1) {
        section.mark = this.sectionMark(section.heading, `From row ${at}, after an empty row`);
      }
      section.lastRow = at;
      found.push(section.mark);
    }
    // Nothing else in a row needs asking about once its status says do not call.
    const isFlagged = found.some(({ topic, meaning }) => topic === 'status' && meaning === 'doNotCall');
    return isFlagged
      ? found.filter(({ topic, suggested }) => topic === 'status' || suggested)
      : [...found, ...this.datesIn(cells)];
  }

  private sectionMark(heading: string, where: string, suggested?: 'doNotCall'): Mark {
    const id = `${where} of ${this.layout.table.name}`;
    return this.marks.get({ id, topic: 'status', title: `Rows under ${quoted(heading)}`, where, suggested });
  }

  private marksInComment(text: string): Mark[] {
    if (!mentionsDoNotCall(text) && !hintsAtRefusal(text)) return [];
    const source = { id: `comment: ${squashed(text)}`, title: quoted(text), where: 'A cell’s comment' };
    const suggested = saysOnlyDoNotCall(text) ? 'doNotCall' : undefined;
    return [this.marks.get({ ...source, topic: 'mention', suggested })];
  }

  private datesIn(cells: Row): Mark[] {
    return this.dateColumns
      .filter((column) => cells[column])
      .map((column) => {
        const where = columnName(this.layout.table, column);
        const title = 'A do-not-call date, with no mark';
        return this.marks.get({ id: `dated ${where}`, topic: 'status', title, where });
      });
  }

  private markIn(column: number, cell: string): Mark | undefined {
    const job = this.layout.jobs[column];
    const isStatus = job === 'status' || job === 'doNotCall';
    const isHint = this.holdsRemarks[column]
      ? (job === 'note' && isTick(cell)) || (hintsAtRefusal(cell) && meaningOfStatus(cell) !== 'ordinary')
      : (job === 'number' || job === 'address') && STARRED.test(cell);
    if (!isStatus && !isHint && !mentionsDoNotCall(cell)) return undefined;

    const text = tidy(cell);
    const where = columnName(this.layout.table, column);
    const isDate = isStatus && isListedDate(text);
    const title = isDate ? 'Any date' : quoted(text);
    const id = `${squashed(where)}: ${isDate ? title : squashed(text) || text}`;
    if (isStatus) {
      const suggested = (job === 'status' ? meaningOfStatus : meaningOfFlag)(text);
      return text === '' ? undefined : this.marks.get({ id, topic: 'status', title, where, suggested });
    }
    // "12 (DNC)" is plain. A note may go on: "Do not call before ten".
    const isPlain =
      saysOnlyDoNotCall(text) || (job !== 'note' && job !== 'none' && withoutDoNotCall(text) !== text);
    return this.marks.get({
      id,
      topic: 'mention',
      title,
      where,
      suggested: isPlain ? 'doNotCall' : undefined,
    });
  }
}
