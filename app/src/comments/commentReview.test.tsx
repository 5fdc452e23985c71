import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { backend, choose, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'
import { phone } from '../../testing/phone'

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

async function openReview(prepare = (room) => room.teacher.beginReview(room.periodId)) {
  const room = await openMonitor(prepare)
  await tap('Review comments')
  await sees('3 comments')
  return room
}

const hide = (text) => tap(`Hide: ${text}`)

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

const listed = () =>
  screen
    .queryAllByRole('button', { name: /^(Hide|Approve): / })
    .map((toggle) => toggle.props.accessibilityLabel.replace(/^\w+: /, ''))
const lists = (...texts) => waitFor(() => expect(listed().sort()).toEqual(texts.sort()))

const MIXED = [
  ['Clear slides', 'Good pace', 'Fine'],
  ['You are useless', 'Clear voice', 'Thanks, from Kesia'],
]
async function mixedReview() {
  const room = await classroom()
  for (const [target, texts] of MIXED.entries())
    for (const [index, text] of texts.entries())
      await room.rate((target + index + 1) % 4, target, [3], text)
  await room.rate(0, 2, [3], 'Stupid')
  await room.teacher.closePeriod(room.periodId)
  await room.teacher.beginReview(room.periodId)
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/)
  return room
}

test('flagged comments come first with their reasons, and search, filters and a jump narrow the list', async () => {
  await mixedReview()
  await tap('Review comments')
  await sees('6 comments · 2 flagged · 0 hidden')
  expect(listed().slice(0, 2).sort()).toEqual(['Thanks, from Kesia', 'You are useless'])
  for (const words of ['May be an insult', 'Names a classmate', 'rough aid']) await sees(words)
  await type('Search', 'clear')
  await lists('Clear slides', 'Clear voice')
  await tap('Jump to a student')
  await choose(/^Adam Rask/)
  await lists('Clear slides')
  await hide('Clear slides')
  await sees('1 hidden')
  await type('Search', '')
  await lists(...MIXED[0])
  await tap('Show everyone')
  await choose('Hidden')
  await lists('Clear slides')
  await tap('Approve: Clear slides')
  await sees('0 hidden')
  expect(listed()).toEqual(['Clear slides'])
})

test('her place survives a filter and a restart of the app', async () => {
  const room = await mixedReview()
  await tap('Review comments')
  await sees('6 comments')
  const all = listed()
  const { comments } = await room.teacher.searchComments(room.periodId, {})
  const viewableItems = [{ index: 3, item: comments[3] }]
  await act(async () =>
    fireEvent(screen.getByText(all[3]), 'viewableItemsChanged', { viewableItems }),
  )
  await choose('Flagged')
  await lists(...all.slice(0, 2))
  await choose('All')
  await lists(...all.slice(3))
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/, 'Review comments')
  await lists(...all.slice(3))
  await tap('Go to the start')
  await lists(...all)
})

test('a list that is still loading when a hide is saved has that hide', async () => {
  await openReview()
  const letHideThrough = holdNext(/^PATCH \/comments/)
  await hide('Rude words')
  const letListThrough = holdNext(/comments\/search$/)
  await choose('Hidden')
  letHideThrough()
  await lists('Rude words')
  letListThrough()
})

test('Release counts the flagged comments that would go out, and shows them', async () => {
  await mixedReview()
  await tap('Release')
  await sees('2 flagged comments are about to go out')
  await tap('Look at them')
  await lists('Thanks, from Kesia', 'You are useless')
  await hide('You are useless')
  await sees('1 hidden')
  await tap('Done', 'Release')
  await sees('1 flagged comment is about to go out')
})

test('Reopen names those whose comments are dropped, whether or not they have any', async () => {
  await mixedReview()
  await tap('Reopen')
  await sees('Any comments about Ines Vale, Kesia Lund are dropped')
})

test('Reopen before a review drops nothing', async () => {
  await openMonitor()
  await tap('Reopen')
  await sees('Students can send')
  expect(screen.queryByText(/dropped/)).toBeNull()
})

test('with comments off, Release follows Close', async () => {
  const room = await classroom({ period: { comments: 'off' } })
  await room.rateAll()
  await room.teacher.closePeriod(room.periodId)
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/, 'Release', 'Release now')
  await screen.findByLabelText('Step 5 of 5: Released')
  expect(screen.queryByText(/comments/i)).toBeNull()
})

test('all sheets show progress, and before a review say that they lack comments', async () => {
  const room = await classroom({ size: 12 })
  for (const giver of [1, 2, 3]) await room.rate(giver, 0, [3], 'Kind words')
  await room.teacher.closePeriod(room.periodId)
  await room.teacher.revealScores(room.periodId)
  launchAsTeacher(room)
  await tap(/8B Science/, 'Periods', /Sprint 1/, 'Report', 'Print or share as PDF', /^All student/)
  await sees('prints without comments')
  const letFirstThrough = holdNext(/sheets$/)
  await tap('Print')
  await screen.findByText('0 of 12')
  const letSecondThrough = holdNext(/sheets$/)
  letFirstThrough()
  await screen.findByText('10 of 12')
  letSecondThrough()
  await waitFor(() => expect(phone.printed).toHaveLength(1))
  for (const { displayName } of room.seats) expect(phone.printed[0]).toContain(displayName)
  expect(phone.printed[0]).toContain('printed before they were reviewed')
  expect(phone.printed[0]).not.toContain('Kind words')
})
