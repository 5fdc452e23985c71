import type { ReactNode } from 'react'
import { LOOK_CHOICES, useAppearance } from '../theme/LookProvider'
import { Card } from '../ui/Card'
import { Choices } from '../ui/Choices'

const LABELS = { system: 'System', light: 'Light', emerald: 'Emerald', dark: 'Dark' }
const OPTIONS = LOOK_CHOICES.map((value) => ({ value, label: LABELS[value] }))

export function ThemeChoice(): ReactNode {
  const { choice, choose } = useAppearance()
  return (
    <Card title="Theme">
      <Choices label="Theme" options={OPTIONS} value={choice} onChange={choose} maxPerRow={2} />
    </Card>
  )
}
