export const JOB_LABELS = {
  street: 'Street',
  number: 'House number',
  address: 'Whole address',
  unit: 'Unit',
  floor: 'Floor',
  status: 'Status',
  doNotCall: 'Do not call',
  since: 'Do-not-call date',
  territory: 'Territory name',
  category: 'Territory category',
  territoryNumber: 'Territory number',
  town: 'Town',
  lat: 'Latitude',
  lng: 'Longitude',
  pin: 'Latitude and longitude',
  note: 'Note',
  none: 'Left behind',
};

/** What a column is for. */
export type Job = keyof typeof JOB_LABELS;
export const JOBS = Object.keys(JOB_LABELS) as Job[];

/** Those that several columns can have at once. */
export const SHARED_JOBS: readonly (string | undefined)[] = ['status', 'doNotCall', 'note'] satisfies Job[];

export function columnsWith(jobs: readonly Job[], ...wanted: Job[]): number[] {
  return jobs.flatMap((job, column) => (wanted.includes(job) ? [column] : []));
}
