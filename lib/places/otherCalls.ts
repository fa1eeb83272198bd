import type { House, Street, Territory } from '@/lib/records/types';

/** Holds the people who live in none of the user's territories. */
export const OTHER_CALLS = 'Other calls';
/** Names the street of placeholder houses there, and stands for the address of each. */
export const NO_ADDRESS = 'No address';

const OTHER_CALLS_NAME = /^other\s+calls(\s+\(.+\))?$/i;
const CODE_LENGTH = 12;

/** It is not a territory to work, so it has no progress. Someone else's may be "Other calls (2)". */
export function isOtherCalls({ name }: Pick<Territory, 'name'>): boolean {
  return OTHER_CALLS_NAME.test(name);
}

export function isBeingWorked(territory: Territory): boolean {
  return !territory.archived && !isOtherCalls(territory);
}

/** It only holds the people who have no address, so there are no doors to add to it. */
export function isPlaceholderStreet({ name }: Street, territory: Territory | undefined): boolean {
  return name === NO_ADDRESS && territory !== undefined && isOtherCalls(territory);
}

/**
 * A house's number is in every export, so this one says nothing of the person. Its random code keeps two
 * placeholders from ever merging as one address.
 */
export function placeholderNumber(randomId: string): string {
  return `${NO_ADDRESS} #${randomId.slice(-CODE_LENGTH)}`;
}

export function isPlaceholder({ number }: Pick<House, 'number'>): boolean {
  return number.startsWith(`${NO_ADDRESS} #`);
}
