/** Returns the message for an `endDate` before its `startDate`, or null. Both are YYYY-MM-DD. */
export function findDateRangeProblem(
  startDate: string | null,
  endDate: string | null,
): string | null {
  const isReversed = startDate !== null && endDate !== null && endDate < startDate;
  return isReversed ? 'Choose a date on or after the start date' : null;
}
