import type { Table } from './table/findTable';

export interface ListFile {
  fileName: string;
  isWorkbook?: boolean;
  tables: readonly Table[];
}

export interface PastedList {
  text: string;
  /** The territory that it was pasted into. */
  territoryId?: string;
}

export type ListSource = ListFile | PastedList;
