import type { Student } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { hasTeams } from '../teams/grouping'
import { Choices } from '../ui/Choices'
import { Notice } from '../ui/Notice'
import { Hint } from '../ui/Text'
import { KINDS, type Kind } from './candidates'

interface KindChoiceProps {
  classId: string
  roster: Student[]
  value: Kind
  onChange: (kind: Kind) => void
}

export function KindChoice({ classId, roster, value, onChange }: KindChoiceProps): ReactNode {
  const { navigate } = useNavigation()
  return (
    <>
      <Hint>You put presenters up one at a time, and the rest of the class rates each talk.</Hint>
      <Choices
        label="Who presents"
        options={KINDS}
        value={value}
        onChange={(kind) => kind !== value && onChange(kind)}
      />
      {value === 'teams' && !hasTeams(roster) && (
        <Notice
          text="This class has no teams yet."
          action={{ label: 'Make teams', onPress: () => navigate('Teams', { classId }) }}
        />
      )}
    </>
  )
}
