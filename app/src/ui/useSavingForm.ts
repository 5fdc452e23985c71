import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

interface SavingForm<In extends FieldValues, Out> extends UseFormReturn<In, unknown, Out> {
  write: UseMutationResult<unknown, Error, Out>
  submit: () => void
}

/** A form checked by the server's own schema, and the write that it leads to. */
export function useSavingForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaultValues: NoInfer<DefaultValues<In>>,
  save: (values: Out) => Promise<unknown>,
): SavingForm<In, Out> {
  const form = useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues })
  const write = useMutation({ mutationFn: save })
  const submit = (): void =>
    void form.handleSubmit((values) => write.isPending || write.mutate(values))()
  return { ...form, write, submit }
}
