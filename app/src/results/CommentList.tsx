import { LIMITS, plural, shownName, type ReviewComment, type Named } from '@classround/core'
import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, type ReactNode } from 'react'
import { useReadNow } from '../api/useRead'
import { useWriteActions } from '../api/useWrite'
import { GAP } from '../theme/measures'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { CardList, idOf } from '../ui/CardList'
import { Message } from '../ui/Message'
import { Heading, Hint } from '../ui/Text'
import { useToast } from '../ui/Toasts'
import { CommentRow } from './CommentRow'
import { useModeration } from './useModeration'

/** A recipient's name, or one of the comments that follow it. */
type Recipient = Named & { id: string }
type Entry = Recipient | ReviewComment
const isRecipient = (entry: Entry): entry is Recipient => 'displayName' in entry

interface CommentListProps {
  periodId: string
  comments: ReviewComment[]
  recipients: Recipient[]
}

const hiddenAmong = (comments: ReviewComment[]): string[] =>
  comments.filter(({ status }) => status === 'hidden').map(idOf)

export function CommentList({ periodId, comments, recipients }: CommentListProps): ReactNode {
  const { confirm, attempt } = useWriteActions()
  const { unsaved, moderate } = useModeration()
  const { goBack } = useNavigation()
  const readNow = useReadNow()
  const toast = useToast()
  const entries = useMemo(() => {
    const groups = new Map(recipients.map((one): [string, Entry[]] => [one.id, [one]]))
    for (const comment of comments) groups.get(comment.targetStudentId)?.push(comment)
    return [...groups.values()].filter((group) => group.length > 1).flat()
  }, [comments, recipients])

  const renderEntry = useCallback(
    (entry: Entry) =>
      isRecipient(entry) ? (
        <Heading style={{ paddingVertical: GAP.md }}>For {shownName(entry)}</Heading>
      ) : (
        <CommentRow comment={entry} unsaved={unsaved[entry.id]} onChange={moderate} />
      ),
    [moderate, unsaved],
  )

  const approveAll = (): void =>
    attempt(async () => {
      const [fresh, { state }] = await Promise.all([
        readNow('listComments', periodId),
        readNow('getPeriod', periodId),
      ])
      const ids = hiddenAmong(fresh).slice(0, LIMITS.commentsPerRequest)
      if (ids.length === 0) return toast('Every comment is approved.')
      const them = ids.length === 1 ? 'it' : 'them'
      confirm({
        title: `Unhide ${plural(ids.length, 'comment')}?`,
        body:
          state === 'released'
            ? `The results are out, so students can read ${them} at once.`
            : `Students will be able to read ${them} once the results are released.`,
        label: 'Unhide and approve',
        run: (api) => api.approveAll(periodId, { ids }),
      })
    })

  return (
    <CardList
      items={entries}
      keyOf={idOf}
      renderRow={renderEntry}
      startsCard={isRecipient}
      above={
        comments.length > 0 && (
          <Card
            title={`${plural(comments.length, 'comment')} · ${hiddenAmong(comments).length} hidden`}
            aside={<Button kind="chip" label="Approve all" onPress={approveAll} />}
          >
            <Hint>Students see only approved comments, in random order and without names.</Hint>
          </Card>
        )
      }
      empty={
        <Message
          icon="chatbubbles-outline"
          title="No comments to review"
          text="Nobody wrote one, or they are about students whose results are withheld."
        />
      }
      footer={<Button label="Done" onPress={goBack} />}
    />
  )
}
