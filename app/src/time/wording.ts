import { plural } from '@classround/core'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS

export function durationText(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS)
  const hours = Math.floor(ms / HOUR_MS)
  if (minutes < 1) return `${Math.max(0, Math.floor(ms / 1000))} s`
  if (hours < 1) return `${minutes} min`
  return hours < 48 ? `${hours} h ${minutes % 60} min` : plural(Math.floor(hours / 24), 'day')
}

export const ageText = (ms: number): string => (ms < 8000 ? 'just now' : `${durationText(ms)} ago`)

export const momentText = (instant: string): string =>
  new Intl.DateTimeFormat(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  }).format(new Date(instant))

/** The local date as 2027-03-14. */
export function dayStamp(time: number): string {
  const date = new Date(time)
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-')
}

/** 23:59 local time on that day, whatever the clocks do in between. */
export const endOfDay = (time: number): Date => new Date(new Date(time).setHours(23, 59, 0, 0))
