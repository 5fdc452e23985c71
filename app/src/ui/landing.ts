/** Where a row dragged by `distance` would land: past a neighbour once it covers half of it. */
export function landingIndex(heights: number[], from: number, distance: number): number {
  'worklet'
  const step = distance < 0 ? -1 : 1
  let remaining = Math.abs(distance)
  let index = from
  for (
    let next = heights[index + step];
    next !== undefined && remaining > next / 2;
    next = heights[index + step]
  ) {
    remaining -= next
    index += step
  }
  return index
}

const EDGE = 64
const TOP_SPEED = 14

/** How far to scroll in one frame while a finger is near the top or bottom of the page. */
export function edgeScrollStep(fingerY: number, top: number, bottom: number): number {
  const depth = Math.max(0, fingerY - (bottom - EDGE)) - Math.max(0, top + EDGE - fingerY)
  return Math.round(Math.max(-1, Math.min(1, depth / EDGE)) * TOP_SPEED)
}
