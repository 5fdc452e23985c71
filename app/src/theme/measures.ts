export const GAP = { xs: 4, sm: 8, md: 12, gutter: 14, lg: 16, xl: 24 } as const

export const CORNER = { input: 12, button: 16, card: 18, sheet: 20, round: 999 } as const

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 44

export const COLUMN = { narrow: 680, wide: 1280 } as const

export const MOTION_MS = { press: 120, shift: 180, sheet: 240, fill: 360, breath: 1600 } as const

const AT_REST = { x: 0, y: 0, opacity: 1, endless: false }

/** Where each movement starts. An endless one goes back and forth. */
export const MOTIONS = {
  rise: { ...AT_REST, y: GAP.xl, ms: MOTION_MS.sheet },
  arrive: { ...AT_REST, x: GAP.xl, ms: MOTION_MS.fill },
  breathe: { ...AT_REST, opacity: 0.4, ms: MOTION_MS.breath / 2, endless: true },
}

export const FACES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  bold: 'IBMPlexSans_700Bold',
} as const

export const WEIGHTS = { regular: 400, medium: 500, bold: 700 } as const

export const ICON_FACE = 'ionicons'

export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  title: { fontSize: 17, lineHeight: 24 },
  heading: { fontSize: 21, lineHeight: 28 },
  figure: { fontSize: 24, lineHeight: 30 },
} as const
