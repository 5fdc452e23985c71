import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'
import { useInk } from '../theme/LookProvider'
import type { Tone } from './Text'

export type IconName = keyof typeof Ionicons.glyphMap

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'accent',
}: {
  name: IconName
  size?: number
  tone?: Tone
}): ReactNode {
  return <Ionicons name={name} size={size} color={useInk()[tone]} aria-hidden />
}
