import { rubricCsv, safeFileName, starterRubric, STARTERS, type Rubric } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { shareCsv } from '../device/output'
import { PrintButtons } from '../printing/PrintButtons'
import { rubricHandout } from './rubricHandout'
import { useSheet } from '../ui/Sheets'
import { rubricShape, rubricUses } from './wording'

interface RubricActions {
  chooseStart(): void
  openMenu(rubric: Rubric): void
}

export function useRubricActions(): RubricActions {
  const { confirm, attempt } = useWriteActions()
  const { navigate } = useNavigation()
  const sheet = useSheet()
  const readNow = useReadNow()

  function remove(rubric: Rubric): void {
    if (rubric.usedBy.length > 0) {
      return sheet.menu(
        'This rubric cannot be deleted',
        [],
        `It is used by ${rubricUses(rubric)}, and their results depend on it.`,
      )
    }
    confirm({
      title: `Delete ${rubric.name}?`,
      body: 'This cannot be undone.',
      label: 'Delete rubric',
      danger: true,
      run: (api) => api.deleteRubric(rubric.id),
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
          title: 'A file or a pasted table',
          onPress: () => navigate('ImportRubric'),
        },
      ]),
    openMenu: (rubric) =>
      sheet.menu(rubric.name, [
        {
          icon: 'copy-outline',
          title: 'Duplicate',
          onPress: () => attempt((api) => api.duplicateRubric(rubric.id)),
        },
        {
          icon: 'share-outline',
          title: 'Export as CSV',
          meta: 'To share, or to edit in a spreadsheet',
          onPress: () =>
            attempt(async () =>
              shareCsv(
                safeFileName([rubric.name, 'rubric'], 'csv'),
                rubricCsv(await readNow('getRubric', rubric.id)),
              ),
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
                html={async () => rubricHandout(await readNow('getRubric', rubric.id))}
              />,
            ),
        },
        { icon: 'trash-outline', title: 'Delete', danger: true, onPress: () => remove(rubric) },
      ]),
  }
}
