import {addWeeks, weekOf} from './dates';

export const REPORT_WEEKS = 12;
/** How many people the report names; the export has them all. */
export const REPORT_NO_SHOWS = 20;

/** The weeks that the report covers, oldest first, ending with today's. */
export function reportWeeks(today: string): string[] {
  return Array.from({length: REPORT_WEEKS}, (_, index) =>
    addWeeks(weekOf(today), index + 1 - REPORT_WEEKS),
  );
}
