import type { PeriodMode } from '@classround/core'
import type { Classroom, ClassroomOptions } from './classroom'

/** A period of any kind in which everyone has a form for everyone else. */
export async function wholeRoom<Room extends Classroom>(
  setUp: (options: ClassroomOptions) => Promise<Room>,
  size: number,
  mode: PeriodMode,
): Promise<Room> {
  const seats = [...Array(size).keys()]
  const presenters = mode === 'presentations' ? seats : undefined
  const room = await setUp({
    teams: seats.map(() => 'One large team'),
    presenters,
    period: { mode },
  })
  for (const seat of presenters ?? []) await room.putUp(seat)
  return room
}
