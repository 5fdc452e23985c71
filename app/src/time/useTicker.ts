import { useEffect, useState } from 'react'

/** A clock's reading, renewed every second. Use it in the smallest component that shows it. */
export function useTicker(clock: () => number): number {
  const [now, setNow] = useState(clock)
  useEffect(() => {
    const timer = setInterval(() => setNow(clock()), 1000)
    return () => clearInterval(timer)
  }, [clock])
  return now
}
