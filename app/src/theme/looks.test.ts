import { expect, it } from 'vitest'
import { LOOKS } from './looks'

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a))

it.each(Object.entries(LOOKS))('every pair in the %s theme meets WCAG AA', (_, look) => {
  const behind = { ground: look.ground, card: [look.card], bar: [look.bar ?? look.ground[0]] }
  const pairs = Object.entries(look.inks).flatMap(([surface, ink]) => [
    ...[...behind[surface], ink.field].flatMap((colour) => [
      ...['text', 'muted', 'accent', 'danger', 'warning'].map((role) => [ink[role], colour, 4.5]),
      [ink.outline, colour, 3],
    ]),
    [ink.onAccent, ink.accent, 4.5],
    [ink.onDanger, ink.danger, 4.5],
    ...['tint', 'warningTint', 'dangerTint'].map((tint) => [ink.accent, ink[tint], 4.5]),
    [ink.warning, ink.warningTint, 4.5],
    [ink.danger, ink.dangerTint, 4.5],
  ])
  expect(pairs.filter(([front, back, least]) => contrast(front, back) < least)).toEqual([])
})
