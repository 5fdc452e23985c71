import type { SchoolClass } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { IconButton } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { useGoBack } from '../ui/useGoBack'

export function ClassMenuButton({
  schoolClass: { id, name, archived },
}: {
  schoolClass: SchoolClass
}): ReactNode {
  const { confirm, attempt } = useWriteActions()
  const navigation = useNavigation()
  const sheet = useSheet()
  const readNow = useReadNow()
  const goBack = useGoBack()
  const remove = (): void =>
    confirm({
      title: `Delete ${name}?`,
      body: 'This erases its students, periods and results, and cannot be undone. To keep them, archive the class instead.',
      label: 'Delete class',
      danger: true,
      run: (api) => api.deleteClass(id).then(goBack),
    })
  const toggleArchived = (): void =>
    attempt(async (api) => {
      const { openPeriod } = await readNow('getClass', id)
      if (archived || !openPeriod) return api.updateClass(id, { archived: !archived })
      confirm({
        title: `Archive ${name}?`,
        body: `${openPeriod.title} stays open, and students can still sign in and rate. Archiving only moves the class out of your list.`,
        label: 'Archive class',
        run: () => api.updateClass(id, { archived: true }),
      })
    })
  const open = (): void =>
    sheet.menu(name, [
      {
        icon: 'people-outline',
        title: 'Teams',
        onPress: () => navigation.navigate('Teams', { classId: id }),
      },
      {
        icon: 'grid-outline',
        title: 'Term view',
        onPress: () => navigation.navigate('Term', { classId: id }),
      },
      {
        icon: 'copy-outline',
        title: 'Copy to a new term',
        onPress: () => navigation.navigate('ClassForm', { classId: id, copy: 'roster' }),
      },
      {
        icon: 'create-outline',
        title: 'Rename',
        onPress: () => navigation.navigate('ClassForm', { classId: id }),
      },
      {
        icon: 'archive-outline',
        title: archived ? 'Restore from archive' : 'Archive',
        onPress: toggleArchived,
      },
      { icon: 'trash-outline', title: 'Delete class and data', danger: true, onPress: remove },
    ])
  return <IconButton icon="ellipsis-horizontal" label="Class actions" onPress={open} />
}
