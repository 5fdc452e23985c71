import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { useLeaveGuard, type Leave } from '../ui/useLeaveGuard'
import type { Task } from '../ui/useTask'
import { useWrite } from './useWrite'
import type { Writer } from './writer'

interface SavingForm<In extends FieldValues, Out> extends UseFormReturn<In, unknown, Out> {
  write: Omit<Task<unknown>, 'start'>
  submit: () => void
}

/**
 * A form checked by the server's own schema, and the write that it leads to. Leaving it with
 * changes asks first, unless it is a quick one such as a sign-in.
 */
export function useSavingForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaultValues: NoInfer<DefaultValues<In>>,
  save: (api: Writer, values: Out, leave: Leave) => Promise<unknown>,
  { quick = false } = {},
): SavingForm<In, Out> {
  const form = useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues })
  const write = useWrite((api, { values, leave }: { values: Out; leave: Leave }) =>
    save(api, values, leave),
  )
  const leave = useLeaveGuard(quick ? {} : { changed: form.formState.isDirty, write })
  return {
    ...form,
    write,
    submit: () => void form.handleSubmit((values) => write.start({ values, leave }))(),
  }
}
