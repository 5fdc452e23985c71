/** Stands for a date that is half typed or does not exist. No schema accepts it. */
export const NO_DATE = ''

/** An instant as the local "2027-03-14T23:59" that a browser's date field holds. */
export function localText(instant: string): string {
  if (instant === NO_DATE) return ''
  const date = new Date(instant)
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16)
}

export function instantOf(text: string): string {
  const date = new Date(text)
  if (Number.isNaN(date.getTime())) return NO_DATE
  // `Date` moves 30 February, or an hour that the clocks skip, to the next time that exists.
  return localText(date.toISOString()) === text ? date.toISOString() : NO_DATE
}
