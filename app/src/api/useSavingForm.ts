import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { useLeaveGuard, type Leave } from './useLeaveGuard'

interface SavingForm<In extends FieldValues, Out> extends UseFormReturn<In, unknown, Out> {
  write: UseMutationResult<unknown, Error, Out>
  submit: () => void
}

/**
 * A form checked by the server's own schema, and the write that it leads to. Leaving it with
 * changes asks first, unless it is a quick one such as a sign-in.
 */
export function useSavingForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaultValues: NoInfer<DefaultValues<In>>,
  save: (values: Out, form: UseFormReturn<In, unknown, Out> & { leave: Leave }) => Promise<unknown>,
  { quick = false } = {},
): SavingForm<In, Out> {
  const form = useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues })
  const leave = useLeaveGuard(!quick && form.formState.isDirty)
  const write = useMutation({ mutationFn: (values: Out) => save(values, { ...form, leave }) })
  const submit = (): void =>
    void form.handleSubmit((values) => write.isPending || write.mutate(values))()
  return { ...form, write, submit }
}
