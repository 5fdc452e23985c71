import { plural, shownName } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactNode } from 'react'
import { UNCACHED, useRead } from '../api/useRead'
import { GAP } from '../theme/measures'
import { Button } from '../ui/Button'
import { Choices } from '../ui/Choices'
import { Unloaded } from '../ui/Loaded'
import { Message } from '../ui/Message'
import { Notice } from '../ui/Notice'
import { Page } from '../ui/Page'
import { useColumn } from '../ui/Screen'
import { useSheet } from '../ui/Sheets'
import { Line, Stack } from '../ui/Stack'
import { Text } from '../ui/Text'
import { SearchField } from '../ui/TextField'
import { CommentList } from './CommentList'
import { RecipientChoice } from './RecipientChoice'
import { useApproveAll } from './useApproveAll'
import { useModeration } from './useModeration'
import { useReviewFilter } from './useReviewFilter'
import { FLAGS_NOTE } from './wording'

const SHOWN = [
  { value: 'all', label: 'All' },
  { value: 'flagged', label: 'Flagged' },
  { value: 'hidden', label: 'Hidden' },
] as const

/** The filters stay in view, above a list that begins afresh with each of them. */
export function Review({ periodId }: { periodId: string }): ReactNode {
  const query = useRead('countComments', [periodId], UNCACHED)
  const counts = query.data
  const { start, search, change, restart, keep } = useReviewFilter(periodId)
  const { unsaved, moderate, failed, retryFailed } = useModeration()
  const approveAll = useApproveAll(periodId)
  const { goBack } = useNavigation()
  const sheet = useSheet()
  const column = useColumn()
  const recipients = counts?.recipients
  const names = useMemo(
    () => recipients && new Map(recipients.map((one) => [one.id, shownName(one)])),
    [recipients],
  )

  const done = <Button label="Done" onPress={goBack} />
  if (!counts && query.error) return <Unloaded query={query} />
  if (counts?.total === 0) {
    return (
      <Page centred footer={done}>
        <Message
          icon="chatbubbles-outline"
          title="No comments to review"
          text="Nobody wrote one, or they are about students whose results are withheld."
        />
      </Page>
    )
  }

  const jump = (): void =>
    sheet.show(
      'Jump to a student',
      <RecipientChoice
        recipients={recipients ?? []}
        value={start.about}
        onChange={(about) => {
          sheet.close()
          change({ about })
        }}
      />,
    )
  return (
    <>
      <Stack style={[column, { paddingTop: GAP.sm, paddingBottom: GAP.xs }]}>
        <Line>
          <Stack grow>
            <SearchField label="Search" {...search} />
          </Stack>
          <Button
            kind="outline"
            icon="person-outline"
            label="Student"
            spoken="Jump to a student"
            disabled={!counts}
            onPress={jump}
          />
        </Line>
        <Choices
          label="Show"
          options={SHOWN}
          value={start.show}
          onChange={(show) => show === start.show || change({ show })}
        />
        {start.about && (
          <Notice
            icon="person-outline"
            text={`Only for ${names?.get(start.about) ?? 'one student'}`}
            action={{ label: 'Show everyone', onPress: () => change({ about: undefined }) }}
          />
        )}
      </Stack>
      <CommentList
        key={JSON.stringify(start)}
        {...{ periodId, start, names, unsaved, moderate }}
        onPlace={keep}
        onRestart={restart}
        above={
          counts && (
            <Stack gap="xs">
              <Line>
                <Text size="small" weight="bold" grow>
                  {`${plural(counts.total, 'comment')} · ${counts.flagged} flagged · ${counts.hidden} hidden`}
                </Text>
                <Button kind="chip" label="Approve all" onPress={approveAll} />
              </Line>
              <Text size="caption" tone="muted">
                {FLAGS_NOTE}
              </Text>
            </Stack>
          )
        }
        footer={
          <>
            {/* The row that says so may have been scrolled or filtered away. */}
            {failed > 0 && (
              <Notice
                kind="warning"
                text={`${plural(failed, 'change is', 'changes are')} not saved.`}
                action={{ label: 'Save now', onPress: retryFailed }}
              />
            )}
            {done}
          </>
        }
      />
    </>
  )
}
