import type { Progress } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Row } from '../ui/Row'

export function RegisterRow({
  progress: { period, absentees },
}: {
  progress: Progress
}): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Row
      icon="clipboard-outline"
      title="Take the register"
      meta={absentees.length > 0 ? `${absentees.length} absent` : 'Nobody is marked absent'}
      onPress={() => navigate('Register', { classId: period.classId, periodId: period.id })}
    />
  )
}
