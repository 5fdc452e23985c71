import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Platform, Share } from 'react-native'
import {
  backend,
  choose,
  classroom,
  launch,
  launchAsStudent,
  launchAsTeacher,
  sees,
  tap,
  type,
} from '../../testing/driver'
import { phone } from '../../testing/phone'

const onIos = Platform.OS === 'ios'
const drawn = (matches) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && matches(node.props))

async function openClass(options) {
  const room = await classroom(options)
  launchAsTeacher(room)
  await tap(/8B Science/)
  return room
}

test("importing leaves no copy of the file, and never deletes the teacher's own", async () => {
  await openClass()
  phone.moduleCacheClosed = true
  phone.pick = { name: 'list.csv', content: 'Name,Email\nZoe Marsh,zoe@school.example' }
  await tap('Import CSV', 'Choose file')
  await screen.findAllByText(/Zoe Marsh/)
  expect([...phone.files.keys()]).toEqual(onIos ? [] : ['content://documents/list.csv'])
})

test("paper suits the region, and a PDF is made without reading the module's copy", async () => {
  await openClass()
  phone.moduleCacheClosed = true
  await tap('Print codes', 'Share as PDF')
  await waitFor(() => expect(`${phone.shared[0]?.bytes}`).toContain('Adam Rask'))
  expect(phone.paper).toEqual([595, 842])
  for (const [region, width] of [
    ['CA', 612],
    [null, 595],
  ]) {
    phone.region = region
    await tap('Print')
    await waitFor(() => expect(phone.paper[0]).toBe(width))
  }
})

test('cards have blank backs unless one side is chosen, which iOS asks each time', async () => {
  await openClass({ size: 9 })
  async function printsBacks() {
    phone.printed = []
    await tap('Print')
    await waitFor(() => expect(phone.printed).toHaveLength(1))
    return phone.printed[0].includes('left blank')
  }
  await tap('Print codes')
  expect(await printsBacks()).toBe(true)
  await choose('One-sided')
  expect(await printsBacks()).toBe(false)
  await tap('Back', 'Print codes')
  expect(await printsBacks()).toBe(onIos)
})

test("a student's link goes to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' })
  backend.api.context.publicUrl = 'https://peer.school.example'
  const { seats } = await openClass()
  await tap('Actions for Adam Rask', 'Copy or share their link', 'Share link')
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: seats[0].joinLink }))
  expect(screen.queryByText(/this computer only/)).toBeNull()
})

test('the screen stays awake while the projector view is open', async () => {
  await openClass()
  await tap(/Sprint 1/)
  expect(phone.awake).toBe(false)
  await tap('Show on projector')
  await sees('Scan your card')
  expect(phone.awake).toBe(true)
  await tap('Back')
  expect(phone.awake).toBe(false)
})

test('a sheet is announced, holds the screen reader, and closes on its escape gesture', async () => {
  launchAsStudent(await classroom(), 0)
  await tap('Appearance')
  const speak = AccessibilityInfo.announceForAccessibilityWithOptions
  expect(speak).toHaveBeenLastCalledWith('Appearance', { queue: true })
  expect(drawn((props) => props['aria-hidden'])[0].props.collapsable).toBe(false)
  const [sheet] = drawn((props) => props.accessibilityViewIsModal)
  await act(async () => sheet.props.onAccessibilityEscape())
  expect(drawn((props) => props.accessibilityViewIsModal)).toHaveLength(0)
})

test('an error is announced', async () => {
  launch()
  await tap('I have a code')
  await type('Access code', '22222222')
  await tap('Continue')
  const speak = AccessibilityInfo.announceForAccessibilityWithOptions
  await waitFor(() =>
    expect(speak).toHaveBeenLastCalledWith('Code not recognised', { queue: true }),
  )
})

test('the comment box is kept clear of the keyboard and of Submit above it', async () => {
  launchAsStudent(await classroom(), 0)
  await tap('Rate classmates', 'Start rating')
  let scroller = await screen.findByLabelText('Comment (optional)')
  const layout = { nativeEvent: { layout: { height: 120 } } }
  await act(async () => fireEvent(screen.getByTestId('footer'), 'layout', layout))
  while (!('bottomOffset' in scroller.props)) scroller = scroller.parent
  expect(scroller.props.bottomOffset).toBeGreaterThan(120)
})

test("reinstalling does not open the last person's account", async () => {
  const { seats } = await classroom()
  launch()
  await tap('I have a code')
  await type('Access code', seats[0].accessCode)
  await tap('Continue')
  await sees('Signed in as')
  launch()
  await sees('Signed in as')

  await AsyncStorage.clear()
  if (!onIos) phone.keychain.clear()
  launch()
  await sees('I have a code')
  expect(phone.keychain.size).toBe(0)
})
