import type { ReactNode } from 'react'
import type { ReadNow } from '../api/useRead'
import { PrintButtons } from '../printing/PrintButtons'
import { Button } from '../ui/Button'
import { useSheet } from '../ui/Sheets'
import { Hint } from '../ui/Text'
import { activeOf, hasTeams } from './grouping'
import { listedTeams, teamListSheet } from './teamList'

export function PrintTeamsButton({
  classId,
  className,
}: {
  classId: string
  className: string
}): ReactNode {
  const sheet = useSheet()
  async function html(readNow: ReadNow): Promise<string> {
    const [{ name }, roster] = await Promise.all([
      readNow('getClass', classId),
      readNow('listStudents', classId),
    ])
    if (!hasTeams(activeOf(roster))) throw new Error('There are no teams to print.')
    return teamListSheet(name, listedTeams(roster))
  }
  const open = (): void =>
    sheet.show(
      'Team list',
      <>
        <Hint>It has names only, so it can go on the wall.</Hint>
        <PrintButtons nameParts={[className, 'teams']} html={html} />
      </>,
    )
  return <Button kind="outline" grow icon="print-outline" label="Print list" onPress={open} />
}
