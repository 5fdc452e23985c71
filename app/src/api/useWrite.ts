import { useMemo, useState } from 'react'
import { useSheet, type Question } from '../ui/Sheets'
import { useAttempt } from '../ui/Toasts'
import { useTask, type Task } from '../ui/useTask'
import { useConnection } from './SessionProvider'
import type { Writer } from './writer'

/** A write that a screen shows the state of. However often it is started, it is done once. */
export function useWrite<Input = void, Result = unknown>(
  run: (api: Writer, input: Input) => Promise<Result>,
): Task<Input, Result> {
  const [writer] = useState(useConnection().newWriter)
  return useTask((input: Input) => run(writer, input))
}

type Run = (api: Writer) => Promise<unknown>

interface WriteActions {
  /** Asks first. A failure shows in the sheet, with Retry. */
  confirm(question: Omit<Question, 'run'> & { run: Run }): void
  /** At once. A failure shows in a toast, with Retry. */
  attempt(run: Run): void
}

/** The same, for writes that start from a menu or a row and have no place of their own on screen. */
export function useWriteActions(): WriteActions {
  const { newWriter } = useConnection()
  const sheet = useSheet()
  const attempt = useAttempt()
  return useMemo(() => {
    const withWriter =
      (run: Run, writer = newWriter()) =>
      () =>
        run(writer)
    return {
      confirm: (question) => sheet.confirm({ ...question, run: withWriter(question.run) }),
      attempt: (run) => attempt(withWriter(run)),
    }
  }, [newWriter, sheet, attempt])
}
