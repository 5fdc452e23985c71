import { rubricCsv, safeFileName, starterRubric, STARTERS, type Rubric } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useSession } from '../api/SessionProvider'
import { shareCsv } from '../device/output'
import { PrintButtons } from '../printing/PrintButtons'
import { rubricHandout } from './rubricHandout'
import { useSheet } from '../ui/Sheets'
import { useAttempt } from '../ui/Toasts'
import { rubricShape, rubricUses } from './wording'

interface RubricActions {
  chooseStart(): void
  openMenu(rubric: Rubric): void
}

export function useRubricActions(): RubricActions {
  const { refreshing } = useSession()
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const attempt = useAttempt()

  function remove(rubric: Rubric): void {
    if (rubric.usedBy.length > 0) {
      return sheet.menu(
        'This rubric cannot be deleted',
        [],
        `It is used by ${rubricUses(rubric)}, and their results depend on it.`,
      )
    }
    sheet.confirm({
      title: `Delete ${rubric.name}?`,
      body: 'This cannot be undone.',
      label: 'Delete rubric',
      danger: true,
      run: () => refreshing.deleteRubric(rubric.id),
    })
  }

  return {
    chooseStart: () =>
      sheet.menu('Start from', [
        ...STARTERS.map((starter) => ({
          title: starter.name,
          meta: `${rubricShape(starterRubric(starter, () => ''))}: ${starter.criteria.map(([title]) => title).join(', ')}`,
          onPress: () => navigate('RubricEditor', { starter: starter.key }),
        })),
        {
          icon: 'create-outline',
          title: 'A blank rubric',
          onPress: () => navigate('RubricEditor'),
        },
        {
          icon: 'document-text-outline',
          title: "A colleague's CSV file",
          onPress: () => navigate('ImportRubric'),
        },
      ]),
    openMenu: (rubric) =>
      sheet.menu(rubric.name, [
        {
          icon: 'copy-outline',
          title: 'Duplicate',
          onPress: () => attempt(() => refreshing.duplicateRubric(rubric.id)),
        },
        {
          icon: 'share-outline',
          title: 'Export as CSV',
          meta: 'To share, or to edit in a spreadsheet',
          onPress: () =>
            attempt(() =>
              shareCsv(safeFileName([rubric.name, 'rubric'], 'csv'), rubricCsv(rubric)),
            ),
        },
        {
          icon: 'print-outline',
          title: 'Print as a handout',
          onPress: () =>
            sheet.show(
              'Rubric handout',
              <PrintButtons
                nameParts={[rubric.name, 'rubric']}
                html={() => rubricHandout(rubric)}
              />,
            ),
        },
        { icon: 'trash-outline', title: 'Delete', danger: true, onPress: () => remove(rubric) },
      ]),
  }
}
