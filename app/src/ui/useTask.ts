import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useRef } from 'react'

export interface TaskState {
  isPending: boolean
  error: Error | null
}

export interface Task<Input = void, Result = unknown> extends TaskState {
  start: (input: Input) => void
  reset: () => void
  input: Input | undefined
  result: Result | undefined
}

/** Gives a way to ask whether any task is running. */
export function useIsBusy(): () => boolean {
  const queries = useQueryClient()
  return () => queries.isMutating() > 0
}

/** Slow work and its state. Starting it while it runs does nothing, even before the next render. */
export function useTask<Input = void, Result = unknown>(
  run: (input: Input) => Promise<Result>,
): Task<Input, Result> {
  const running = useRef(false)
  const { mutate, reset, isPending, error, variables, data } = useMutation({
    mutationFn: (input: Input) => run(input).finally(() => (running.current = false)),
  })
  function start(input: Input): void {
    if (running.current) return
    running.current = true
    mutate(input)
  }
  return { start, reset, isPending, error, input: variables, result: data }
}
