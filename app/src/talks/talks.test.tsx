import { screen, waitFor } from '@testing-library/react-native'
import { backend, choose, classroom, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { holdNext } from '../../testing/holdNext'

const PUT_UP = /^POST .*\/present$/
const TEAMS = ['Otters', 'Otters', 'Herons', 'Herons', 'Wrens', 'Wrens']

const named = async ({ teacher, periodId }, stage) =>
  (await teacher.getProgress(periodId)).presenters
    .filter(({ talk }) => talk === stage)
    .map(({ displayName }) => displayName.split(' ')[0])
const comesTo = (room, stage, names) =>
  waitFor(async () => expect(await named(room, stage)).toEqual(names))
const markAbsent = ({ teacher, periodId, seats }, seat) =>
  teacher.setAttendance(periodId, { studentId: seats[seat].id, absent: true })

async function openMonitor(options, prepare) {
  const room = await classroom({ size: 6, presenters: [0, 1, 2], ...options })
  await prepare?.(room)
  launchAsTeacher(room)
  await tap(/8B Science/, ...(options?.draft ? ['Periods'] : []), /Sprint 1/)
  return room
}

describe('the monitor', () => {
  test('shows the count and who has yet to send, and takes back until a rating arrives', async () => {
    const room = await openMonitor({}, async (room) => {
      await room.putUp(0)
      for (const giver of [1, 2, 3]) await room.rate(giver, 0)
    })
    await sees('3 of 5 in')
    await sees('2 yet to send: Noor Haddad, Oskar Novak')
    expect(screen.queryByText('Take back')).toBeNull()
    await tap('Next presenter')
    await sees('Next: Ines Vale')
    await tap('Take back')
    await sees('Next: Bram Oyelaran')
    expect(await named(room, 'up')).toEqual(['Adam'])
  })

  test('a second tap, on a slow line or a fast one, passes nobody by', async () => {
    const room = await openMonitor()
    const letThrough = holdNext(PUT_UP)
    await tap('Next presenter', 'Putting up…')
    letThrough()
    await sees('Next: Bram Oyelaran')
    await tap('Next presenter')
    await sees('Adam Rask has just gone up.')
    expect(await named(room, 'to_come')).toEqual(['Bram', 'Ines'])
    await tap('Move on anyway')
    await comesTo(room, 'up', ['Bram'])
  })

  test.each(['Retry', 'Next presenter'])(
    '"%s" after a lost answer puts up no more',
    async (again) => {
      const room = await openMonitor()
      backend.api.failNext(PUT_UP, 'lost')
      await tap('Next presenter')
      await sees('No network')
      await tap(again)
      await screen.findByText(/^Adam Rask (is up now|has just gone up)/)
      expect(await named(room, 'to_come')).toEqual(['Bram', 'Ines'])
    },
  )

  test('a device that is behind another catches up and changes nothing', async () => {
    const room = await openMonitor()
    await sees('Next: Adam Rask')
    await room.putUp(0)
    await room.putUp(1)
    await tap('Next presenter')
    await screen.findByText(/^Bram Oyelaran (is up now|has just gone up)/)
    expect(await named(room, 'up')).toEqual(['Bram'])
  })

  test('a team that is all absent is passed over, and keeps its place', async () => {
    const room = await openMonitor(
      { teams: TEAMS, presenters: ['Otters', 'Herons'] },
      async (room) => {
        for (const seat of [0, 1, 2]) await markAbsent(room, seat)
      },
    )
    await tap('Next presenter')
    await sees('1 presenter left, absent or disabled')
    expect(await named(room, 'to_come')).toEqual(['Otters'])
    await waitFor(() => expect(screen.queryByText(/Next presenter|Putting up/)).toBeNull())
  })
})

describe('the order', () => {
  test('keeps what another device changed, and a lost answer moves nobody twice', async () => {
    const room = await openMonitor({}, (room) => room.putUp(0))
    await tap('Order of presenters', 'Options for Bram Oyelaran')
    const presenters = [1, 2, 3].map((seat) => ({ studentId: room.seats[seat].id }))
    await room.teacher.updatePeriod(room.periodId, { presenters })
    backend.api.failNext(/^PATCH /, 'lost')
    await tap('Move to the end', 'Retry', 'Add Noor Haddad')
    await comesTo(room, 'to_come', ['Ines', 'Kesia', 'Bram', 'Noor'])
    await tap('Options for Kesia Lund', 'Drop from the order')
    await comesTo(room, 'to_come', ['Ines', 'Bram', 'Noor'])
    await tap('Undo')
    await comesTo(room, 'to_come', ['Ines', 'Kesia', 'Bram', 'Noor'])
  })

  test('puts someone up out of turn, and has the counts of talks that are over', async () => {
    const room = await openMonitor({}, async (room) => {
      await room.putUp(0)
      await room.rate(1, 0)
    })
    await tap('Order of presenters', 'Options for Ines Vale', 'Put up now')
    await sees('0 of 5 in')
    await waitFor(() => expect(screen.queryByText('Up now')).toBeNull())
    await tap('Order of presenters')
    await sees('Talks given · 1')
    await sees('1 of 5 in')
    expect(await named(room, 'to_come')).toEqual(['Bram'])
  })

  test('of a draft warns of those who cannot present', async () => {
    await openMonitor({ draft: true }, async (room) => {
      await markAbsent(room, 0)
      await room.teacher.updateStudent(room.seats[2].id, { codeActive: false })
    })
    await sees('Cannot present: Adam Rask (absent), Ines Vale (code disabled).')
    await sees('1 absent')
  })
})

describe('the form', () => {
  async function openForm() {
    const room = await classroom({ draft: true, teams: TEAMS })
    launchAsTeacher(room)
    await tap(/8B Science/, 'Periods', 'New period')
    await type('Title', 'Talks')
    await choose('Presenters')
  }

  test('lists every student at first, and has no self-evaluation', async () => {
    await openForm()
    expect(screen.queryByText('Self-evaluation')).toBeNull()
    await tap('Options for Ines Vale', 'Move to the top', 'Save draft')
    await sees('Presenters · 6')
    await sees('1. Ines Vale')
  })

  test('takes some of the teams in the order tapped, and has them again when edited', async () => {
    await openForm()
    await choose('Teams')
    await tap('Drop all', 'Add Wrens', 'Add Herons', 'Save draft')
    await sees('2. Herons')
    await tap('Edit', 'Add Otters', 'Save draft')
    await sees('3. Otters')
    await sees('1. Wrens')
  })
})

test('the projector names the presenter and who is next, and no listener', async () => {
  await openMonitor({}, async (room) => {
    await room.putUp(0)
    await room.rate(3, 0)
  })
  await tap('Show on projector')
  await screen.findByLabelText('1 of 5 ratings in')
  await sees('Talk 1 of 3')
  await sees('Adam Rask')
  await sees('Next: Bram Oyelaran')
  expect(screen.queryByText(/Ines|Kesia|Noor|Oskar/)).toBeNull()
})

test('the projector does not count an absent student as not started', async () => {
  await openMonitor({ presenters: undefined }, (room) => markAbsent(room, 0))
  await tap('Show on projector')
  await screen.findByText('5 not started')
})
