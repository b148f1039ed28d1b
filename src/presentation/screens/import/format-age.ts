import { formatCount } from '@domain/text/format-text';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** A negative `ageMs`, which a clock change produces, reads as "just now". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
