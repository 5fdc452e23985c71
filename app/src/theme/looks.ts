/** The colours of whatever is drawn on one surface. */
export interface Ink {
  text: string
  muted: string
  accent: string
  onAccent: string
  outline: string
  divider: string
  field: string
  tint: string
  danger: string
  onDanger: string
  dangerTint: string
  warning: string
  warningTint: string
}

export type SurfaceName = 'ground' | 'card' | 'bar'

export interface Look {
  dark: boolean
  /** Top and bottom of the screen's background. */
  ground: readonly [string, string]
  /** Behind a pushed screen's header; null lets the ground show. */
  bar: string | null
  card: string
  cardBorder: string
  scrim: string
  inks: Record<SurfaceName, Ink>
}

const WHITE = '#ffffff'

const ON_WHITE: Ink = {
  text: '#12332a',
  muted: '#566860',
  accent: '#0a7657',
  onAccent: WHITE,
  outline: '#6c8c7f',
  divider: '#e3ece8',
  field: '#f1f8f5',
  tint: '#d6efe4',
  danger: '#b3261e',
  onDanger: WHITE,
  dangerTint: '#fceceb',
  warning: '#9a5b00',
  warningTint: '#fdf3e1',
}

const ON_FROST: Ink = {
  ...ON_WHITE,
  muted: '#4c5f57',
  accent: '#0a6650',
  outline: '#5f8073',
  divider: '#c6d8d1',
  field: WHITE,
  tint: WHITE,
  warning: '#8a5200',
}

// Red and amber cannot be read on green, so status there is carried by words and icons alone.
const ON_GREEN: Ink = {
  text: WHITE,
  muted: '#eefaf5',
  accent: WHITE,
  onAccent: '#0a6650',
  outline: '#d6efe4',
  divider: '#3c977f',
  field: '#08503d',
  tint: '#08503d',
  danger: WHITE,
  onDanger: '#b3261e',
  dangerTint: '#08503d',
  warning: WHITE,
  warningTint: '#08503d',
}

const ON_BLACK: Ink = {
  text: '#e6efeb',
  muted: '#93a69e',
  accent: '#37c99b',
  onAccent: '#06281e',
  outline: '#74877f',
  divider: '#2e3a35',
  field: '#131c18',
  tint: '#1f3e33',
  danger: '#ff8f85',
  onDanger: '#3a0905',
  dangerTint: '#3d2a27',
  warning: '#ffb95e',
  warningTint: '#3a3424',
}

const SCRIM = 'rgba(4, 20, 15, 0.55)'

export const LOOKS = {
  light: {
    dark: false,
    ground: [WHITE, WHITE],
    bar: ON_WHITE.accent,
    card: WHITE,
    cardBorder: ON_WHITE.divider,
    scrim: SCRIM,
    inks: { ground: ON_WHITE, card: ON_WHITE, bar: ON_GREEN },
  },
  emerald: {
    dark: false,
    ground: ['#0b7d60', '#08503d'],
    bar: null,
    // 88% white over the ground, flattened so that pinned cells can cover what scrolls under them.
    card: '#e2edea',
    cardBorder: '#eef5f2',
    scrim: SCRIM,
    inks: { ground: ON_GREEN, card: ON_FROST, bar: ON_GREEN },
  },
  dark: {
    dark: true,
    ground: ['#16211c', '#0c1310'],
    bar: null,
    card: '#1b2621',
    cardBorder: ON_BLACK.divider,
    scrim: 'rgba(0, 0, 0, 0.7)',
    inks: { ground: ON_BLACK, card: ON_BLACK, bar: { ...ON_BLACK, accent: ON_BLACK.text } },
  },
} as const satisfies Record<string, Look>

/** Printed sheets are always on white. */
export const PAPER = ON_WHITE
export const FROSTED_TILE = 'rgba(255, 255, 255, 0.16)'
