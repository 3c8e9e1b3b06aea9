import { filterByText } from '@/shared/lib/match-text';

import type { Person } from '../api/people-queries';

const MIN_TERM_LENGTH = 2;

export function toSearchTerm(text: string): string {
  return text.trim().replace(/^@/, '');
}

export function isSearchable(term: string): boolean {
  return [...term].length >= MIN_TERM_LENGTH;
}

export function filterPeople(people: Person[], text: string): Person[] {
  return filterByText(people, text, ({ displayName, handle }) => `${displayName} ${handle}`);
}
