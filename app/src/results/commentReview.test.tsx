import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { backend, classroom, launchAsTeacher, sees, tap } from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'

const COMMENTS = ['Kind words', 'Unkind words', 'Rude words']

async function openMonitor(prepare = async () => {}) {
  const room = await classroom()
  for (const [seat, text] of COMMENTS.entries()) await room.rate(seat + 1, 0, [3], text)
  await room.teacher.closePeriod(room.periodId)
  await prepare(room)
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/)
  return room
}

async function openReview(prepare = (room) => room.teacher.openReview(room.periodId)) {
  const room = await openMonitor(prepare)
  await tap('Review comments')
  await sees('3 comments')
  return room
}

async function hide(text) {
  const choices = within(screen.getByLabelText(`Comment: ${text}`))
  await act(async () => fireEvent.press(choices.getByRole('radio', { name: 'Hidden' })))
}

async function hideElsewhere({ teacher, periodId }, text) {
  const { id } = (await teacher.listComments(periodId)).find((comment) => comment.text === text)
  await teacher.moderateComment(id, { status: 'hidden' })
}

const hiddenIn = async ({ teacher, periodId }) =>
  (await teacher.listComments(periodId))
    .filter(({ status }) => status === 'hidden')
    .map(({ text }) => text)

test('the first review says what it means, and changes nothing until it is started', async () => {
  const { teacher, periodId } = await openMonitor()
  await tap('Review comments')
  await sees('takes scores only')
  expect(await teacher.getPeriod(periodId)).toMatchObject({
    reviewed: false,
    commentsClosed: false,
  })
  await tap('Start review')
  await sees('3 comments')
  expect(await teacher.getPeriod(periodId)).toMatchObject({ reviewed: true, commentsClosed: true })
})

test('once scores are shown, the review opens with no question', async () => {
  const room = await openReview(({ teacher, periodId }) => teacher.revealScores(periodId))
  expect((await room.teacher.getPeriod(room.periodId)).reviewed).toBe(true)
})

test('after a reopen, Release needs a fresh review, which opens with no question', async () => {
  await openMonitor(async ({ teacher, periodId }) => {
    for (const step of ['openReview', 'reopenPeriod', 'closePeriod']) await teacher[step](periodId)
  })
  await tap(/^Release, unavailable/, 'Dismiss', 'Review comments')
  await sees('3 comments')
  await tap('Done', 'Release')
  await sees('Release the results?')
})

test('"Approve all" asks about what is hidden by then, and unhides only that', async () => {
  const room = await openReview()
  await hide('Kind words')
  await sees('1 hidden')
  await hideElsewhere(room, 'Unkind words')
  await tap('Approve all')
  await sees('Unhide 2 comments?')
  await sees('once the results are released')
  await hideElsewhere(room, 'Rude words')
  await tap('Unhide and approve')
  await waitFor(async () => expect(await hiddenIn(room)).toEqual(['Rude words']))
  await sees('1 hidden')
})

test('after release, "Approve all" says that students read them at once', async () => {
  const room = await openReview()
  await hideElsewhere(room, 'Rude words')
  await room.teacher.releaseResults(room.periodId)
  await tap('Approve all')
  await sees('can read it at once')
})

test('Done waits for a hide that is on its way', async () => {
  const room = await openReview()
  const letThrough = holdNext(/^PATCH \/comments/)
  await hide('Rude words')
  await sees('Hiding…')
  await tap('Done')
  expect(screen.queryByRole('button', { name: 'Release' })).toBeNull()
  letThrough()
  await tap('Release')
  await sees('1 comment is hidden')
  expect(await hiddenIn(room)).toEqual(['Rude words'])
})

test('a hide that fails stays on its row, and leaving says so', async () => {
  const room = await openReview()
  const letThrough = holdNext(/^PATCH \/comments/)
  backend.api.failNext(/^PATCH \/comments/, 'unavailable')
  await hide('Rude words')
  await tap('Done')
  letThrough()
  await sees('Leave with 1 change not saved?')
  expect(screen.queryByRole('button', { name: 'Release' })).toBeNull()
  await tap('Stay')
  await sees('Not hidden.')
  await tap('Retry')
  await sees('1 hidden')
  await tap('Done', 'Release')
  expect(await hiddenIn(room)).toEqual(['Rude words'])
})
