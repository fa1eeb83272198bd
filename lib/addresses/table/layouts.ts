import { cachedByIdentity } from '@/lib/basics/cachedByIdentity';

import type { Answers } from '../questions';
import { checkRowCount, type Sheet } from '../sheet';
import { squashed } from '../words/plain';
import { findTable, type Table } from './findTable';
import { guessJobs } from './guessJobs';
import { JOBS, SHARED_JOBS, type Job } from './jobs';
import { stackRepeats } from './sideBySide';

/** A table with the jobs that its columns have, as guessed or as the user chose. */
export interface Layout {
  table: Table;
  jobs: readonly Job[];
  isUsed: boolean;
}

export function tablesOf(sheets: readonly Sheet[]): Table[] {
  const tables = sheets.map((sheet) => stackRepeats(findTable(sheet))).filter(({ body }) => body.length > 0);
  checkRowCount(tables.reduce((sum, { body }) => sum + body.length, 0));
  return tables;
}

/** Sheets with the same headings share their answers. */
export const layoutId = cachedByIdentity(({ name, headings }: Table) =>
  headings.some(Boolean) ? headings.map(squashed).join('|') : name,
);

function jobAnswerId(table: Table, column: number): string {
  return `job ${column} ${layoutId(table)}`;
}

export function sheetAnswerId({ name }: Table): string {
  return `sheet ${name}`;
}

const guessedJobs = cachedByIdentity(guessJobs);

function hasAddresses(table: Table): boolean {
  const jobs = guessedJobs(table);
  return jobs.includes('address') || (jobs.includes('street') && jobs.includes('number'));
}

/** Those with a header that we know. Failing that, those that hold addresses, or else the longest. */
function likelyTables(tables: readonly Table[]): Table[] {
  const longest = [...tables].sort((a, b) => b.body.length - a.body.length).slice(0, 1);
  const ranks = [tables.filter(({ isRecognised }) => isRecognised), tables.filter(hasAddresses)];
  return ranks.find(({ length }) => length > 0) ?? longest;
}

export function layoutsOf(tables: readonly Table[], answers: Answers): Layout[] {
  const likely = likelyTables(tables);
  return tables.map((table) => ({
    table,
    jobs: guessedJobs(table).map(
      (guess, column) => JOBS.find((job) => job === answers[jobAnswerId(table, column)]) ?? guess,
    ),
    isUsed: (answers[sheetAnswerId(table)] ?? String(likely.includes(table))) === 'true',
  }));
}

/** Any number of columns may hold statuses or notes. Another job is taken from the column that had it. */
export function answersGivingJob({ table, jobs }: Layout, column: number, job: string): Answers {
  const losing = SHARED_JOBS.includes(job) ? [] : jobs.flatMap((own, other) => (own === job ? other : []));
  return Object.fromEntries([
    ...losing.map((other) => [jobAnswerId(table, other), 'none']),
    [jobAnswerId(table, column), job],
  ]);
}
