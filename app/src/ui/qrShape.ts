import { encode } from 'uqr'

export interface QrShape {
  viewBox: string
  /** The dark squares, as an SVG path to fill. */
  path: string
}

/** It includes the margin that scanners need, which must be drawn light. */
export function qrShape(text: string): QrShape {
  const { data, size } = encode(text, { ecc: 'M', border: 4 })
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  )
  return { viewBox: `0 0 ${size} ${size}`, path: runs.join('') }
}
