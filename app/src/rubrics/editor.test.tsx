import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { choose, classroom, launch, launchAsTeacher, sees, tap, type } from '../../testing/driver'
import { Text } from '../ui/Text'

async function openEditor() {
  const room = await classroom({ draft: true })
  launchAsTeacher(room)
  await tap('Rubrics', /^Group work/)
  await sees('Edit rubric')
  return room
}

test('acceptance check 3: a scale from 5 to 3 is not saved', async () => {
  const room = await openEditor()
  await choose('Custom')
  await type('Lowest score', '5')
  await type('Highest score', '3')
  await tap('Save rubric')
  await sees('must be greater than the lowest')
  expect((await room.teacher.getRubric(room.rubric.id)).version).toBe(1)
})

test('dragging Effort above Listening takes its weight along', async () => {
  const room = await openEditor()
  for (const index of [0, 1])
    fireEvent(screen.getByTestId(`draggable-${index}`), 'layout', {
      nativeEvent: { layout: { height: 60 } },
    })
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-1'), [
      { state: State.BEGAN, absoluteY: 400 },
      { state: State.ACTIVE, absoluteY: 400 },
      { absoluteY: 355 },
      { state: State.END, absoluteY: 355 },
    ]),
  )
  await tap('Save rubric')
  await screen.findByRole('button', { name: 'New rubric' })
  expect(
    (await room.teacher.getRubric(room.rubric.id)).criteria.map((c) => [c.title, c.weight]),
  ).toEqual([
    ['Effort', 3],
    ['Listening', 1],
  ])
})

test('a keystroke renders only its own criterion', async () => {
  await openEditor()
  await tap(/^Effort/)
  await type('Title', 'Effor')
  const before = screen.UNSAFE_getAllByType(Text).map((node) => node.props)
  await type('Title', 'Effo')
  const changed = screen.UNSAFE_getAllByType(Text).filter((node) => !before.includes(node.props))
  expect(changed.map((node) => node.props.children)).toEqual(['Effo', 'Title'])
})

test('a draft stored in the first format opens whole', async () => {
  const room = await classroom()
  const slots = (text) => JSON.stringify(Array(11).fill('').with(2, text))
  const criterion = `{"id":"${room.rubric.criteria[0].id}","title":"Care","description":"Tidy","weight":"1,5","levels":${slots('Neat')}}`
  await AsyncStorage.setItem(
    'classround.1.private.draft.rubric.blank',
    `{"source":{},"values":{"name":"Kept","scaleMin":"1","scaleMax":"2","scaleLabels":${slots('Yes')},"criteria":[${criterion}]}}`,
  )
  launch({ role: 'teacher', token: room.token })
  await tap('Rubrics', 'Continue', 'Save rubric')
  await screen.findByRole('button', { name: 'Actions for Kept' })
  expect((await room.teacher.listRubrics())[1]).toMatchObject({
    scaleLabels: ['', 'Yes'],
    criteria: [{ title: 'Care', description: 'Tidy', weight: 1.5, levels: ['', 'Neat'] }],
  })
})
