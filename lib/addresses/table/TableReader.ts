import { mapInSteps, type Steps } from '@/lib/basics/steps';
import { nameKey } from '@/lib/basics/text';
import { NO_ADDRESS } from '@/lib/places/otherCalls';

import { lengthFault } from '../lengthFault';
import { cellText, rowText, type NumberedRow, type Row } from '../sheet';
import { isHouseNumber } from '../words/addressParts';
import { mentionsDoNotCall, saysOnlyDoNotCall } from '../words/doNotCall';
import { tidy } from '../words/plain';
import { looksLikeStreet } from '../words/streets';
import { BECAME_DATE, withoutLikelyDates } from './convertedNumbers';
import type { Entry, Findings, RowTerritory } from './entry';
import type { Layout } from './layouts';
import { RowCells } from './RowCells';
import { rowDoor } from './rowDoor';
import { addressFault } from './rowFaults';
import { RowMarker } from './RowMarker';
import type { SplitAddress } from './wholeAddress';

const ROWS_PER_STEP = 250;
const CAPTION = /^[^:]+: ?/;
const TOTAL = /^(?:(?:grand |sub)?total(?:s|es?)?|summe|gesamt)(?::|$)/i;

/** Reads a table from the top, since a row may take its street or territory from those above. */
export class TableReader {
  private readonly values: RowCells;
  private readonly marker: RowMarker;
  private territory: RowTerritory = { key: '' };
  private street: string;
  private hasBorrowedStreet = false;

  constructor(
    private readonly layout: Layout,
    private readonly findings: Findings,
  ) {
    this.values = new RowCells(layout, findings.asker);
    this.marker = new RowMarker(layout, findings.fileName, findings.marks);
    const { titles, name } = layout.table;
    const above = titles.flatMap(({ cells }) =>
      cells.map((cell) => tidy(cellText(cell)).replace(CAPTION, '')),
    );
    const names = [...above.reverse(), name, findings.fileName];
    this.street = (this.values.has('street') ? undefined : names.find(looksLikeStreet)) ?? '';
  }

  get listsOnlyDoNotCalls(): boolean {
    return this.marker.wholeSheet?.meaning === 'doNotCall';
  }

  *read(): Steps<Entry[]> {
    const { titles, body } = this.layout.table;
    titles.forEach((row) => {
      const isUnplaced = !this.listsOnlyDoNotCalls && mentionsDoNotCall(rowText(row.cells));
      if (isUnplaced) this.leaveOut(row, 'Above the list', true);
      else this.findings.remarks.note('title', row.at);
    });
    let index = 0;
    const rows = yield* mapInSteps(body, ROWS_PER_STEP, (row) => this.readRow(row, body[++index]));
    const entries = rows.filter((entry) => entry !== undefined);
    // Only what stands alone in a cell is converted, and our own CSV guards against it.
    const exposed = (['number', 'unit'] as const).filter(
      (job) => this.values.has(job) && !this.values.isExact,
    );
    return withoutLikelyDates(entries, exposed, this.findings);
  }

  private readRow(row: NumberedRow, next: NumberedRow | undefined): Entry | undefined {
    const { at, cells } = row;
    if (this.repeatsHeader(cells)) return this.leaveOut(row, 'The headings again');
    if (!this.values.isExact && TOTAL.test(cellText(cells.find(Boolean))))
      return this.leaveOut(row, 'A total', mentionsDoNotCall(rowText(cells)));
    if (this.takeAsHeading(row, next)) return undefined;
    this.followTerritory(row);

    const marks = this.marker.marksOf(row);
    for (const mark of marks) {
      mark.rows += 1;
      mark.territories.add(this.territory.key);
    }
    const doNotCall = marks.some(({ meaning }) => meaning === 'doNotCall');
    const removal = doNotCall ? undefined : marks.find(({ meaning }) => meaning === 'leaveOut');
    const own = this.addressIn(
      cells,
      marks.some(({ topic }) => topic === 'mention'),
    );
    const address = own.street ? own : { ...own, street: this.street };
    const fault = removal ? `Marked ${removal.title}` : this.faultOf(cells, own, address, next);
    this.street = address.street;
    if (fault) return this.leaveOut(row, fault, doNotCall);
    if (!own.street) {
      this.hasBorrowedStreet = true;
      this.findings.remarks.note('streetAbove', at);
    }
    return {
      at,
      sheet: this.layout.table.name,
      territory: this.territory,
      town: this.values.text(cells, 'town'),
      street: address.street,
      door: rowDoor(
        row,
        { number: address.number, unit: address.unit, doNotCall },
        this.values,
        this.findings.remarks,
      ),
      isExact: this.values.isExact,
    };
  }

  private addressIn(cells: Row, isMarked = false): SplitAddress {
    const address = this.values.address(cells, isMarked);
    const isOnlyNumber = !address.number && !this.values.has('street') && isHouseNumber(address.street);
    return isOnlyNumber ? { ...address, street: '', number: address.street } : address;
  }

  private faultOf(
    cells: Row,
    own: SplitAddress,
    address: SplitAddress,
    next?: NumberedRow,
  ): string | undefined {
    if (this.values.becameDate(cells, 'number') || this.values.becameDate(cells, 'unit')) return BECAME_DATE;
    if (own.number && this.values.holdsRanges) return 'A range, which only Paste addresses can read';
    if (own.number === NO_ADDRESS) return 'Someone whose address is not known';
    if (own.street && this.values.isExact) return lengthFault(address);
    if (own.street && !own.number && this.isStrayText(cells, own.street, next))
      return addressFault(address) ?? 'Not an address';
    if (own.street || own.number) return addressFault(address);
    const isDescribed = this.values.note(cells) !== '' || this.values.pin(cells) !== 'none';
    return this.hasBorrowedStreet && isDescribed ? addressFault(address) : 'No street or number';
  }

  /** Such as "Printed in March" under the list. */
  private isStrayText(cells: Row, text: string, next: NumberedRow | undefined): boolean {
    const isShared =
      text === this.street || (next !== undefined && text === this.addressIn(next.cells).street);
    return cells.filter(Boolean).length === 1 && !isShared && !looksLikeStreet(text);
  }

  private repeatsHeader(cells: Row): boolean {
    const { headings, isRecognised } = this.layout.table;
    return isRecognised && headings.every((heading, column) => heading === cellText(cells[column]));
  }

  /** A row of one cell may head the rows below it, as their street or as "Do not call". */
  private takeAsHeading({ at, cells }: NumberedRow, next: NumberedRow | undefined): boolean {
    const filled = cells.filter(Boolean);
    if (filled.length > 1 || !next) return false;
    const text = tidy(cellText(filled[0]));
    if (saysOnlyDoNotCall(text)) {
      this.marker.openSection(text, at);
      return true;
    }
    const own = this.addressIn(cells);
    const isStreet = own.street ? !own.number : looksLikeStreet(text);
    const below = this.addressIn(next.cells, true);
    if (!isStreet || below.street || !below.number) return false;
    this.street = text;
    return true;
  }

  /** Merged cells hold their value in the first row only. */
  private followTerritory({ at, cells }: NumberedRow): void {
    const name = this.values.text(cells, 'territory') || undefined;
    const number = this.values.text(cells, 'territoryNumber') || undefined;
    const above = this.territory;
    if (!name && !number) {
      if (above.key) this.findings.remarks.note('territoryAbove', at);
      return;
    }
    const isSame = name === above.name && number === above.number;
    const category = this.values.text(cells, 'category') || (isSame ? above.category : undefined);
    if (isSame && category === above.category) return;
    this.territory = {
      // A stray full stop makes no other territory.
      key: nameKey(name, number, category).replace(/\.(?=\0|$)/g, ''),
      name,
      number,
      category,
    };
    if (above.key && above.key !== this.territory.key) this.street = '';
  }

  private leaveOut({ at, cells }: NumberedRow, cause: string, isDoNotCall = false): undefined {
    const { street, number, unit } = this.addressIn(cells);
    const address = this.values.text(cells, 'address') || [street, number, unit].filter(Boolean).join(', ');
    this.findings.leftOut.push({
      at,
      sheet: this.layout.table.name,
      text: address || rowText(cells),
      cause,
      isDoNotCall,
    });
  }
}
