import type { SchoolClass } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSession } from '../api/SessionProvider'
import { IconButton } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { useAttempt } from '../ui/Toasts'

export function ClassMenuButton({
  schoolClass: { id, name, archived },
}: {
  schoolClass: SchoolClass
}): ReactNode {
  const { api, refreshing } = useSession()
  const navigation = useNavigation()
  const sheet = useSheet()
  const attempt = useAttempt()
  const remove = (): void =>
    sheet.confirm({
      title: `Delete ${name}?`,
      body: 'This erases its students, periods and results, and cannot be undone. To keep them, archive the class instead.',
      label: 'Delete class',
      danger: true,
      run: () => api.deleteClass(id).then(navigation.goBack),
    })
  const open = (): void =>
    sheet.menu(name, [
      {
        icon: 'create-outline',
        title: 'Rename',
        onPress: () => navigation.navigate('ClassForm', { classId: id }),
      },
      {
        icon: 'archive-outline',
        title: archived ? 'Restore from archive' : 'Archive',
        onPress: () => attempt(() => refreshing.updateClass(id, { archived: !archived })),
      },
      { icon: 'trash-outline', title: 'Delete class and data', danger: true, onPress: remove },
    ])
  return <IconButton icon="ellipsis-horizontal" label="Class actions" onPress={open} />
}
