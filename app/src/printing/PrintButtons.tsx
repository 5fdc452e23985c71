import { safeFileName } from '@classround/core'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { PDF_HINT, printHtml, sharePdf } from '../device/output'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Hint } from '../ui/Text'

interface PrintButtonsProps {
  nameParts: string[]
  html: () => string | Promise<string>
}

/** A phone cannot say whether it can print, so the PDF is always offered too. */
export function PrintButtons({ nameParts, html }: PrintButtonsProps): ReactNode {
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (to: 'printer' | 'pdf') =>
      to === 'printer'
        ? printHtml(await html())
        : sharePdf(safeFileName(nameParts, 'pdf'), await html()),
  })
  const state = (to: typeof variables): { busy: false | string; disabled: boolean } => ({
    busy: isPending && variables === to && 'Preparing…',
    disabled: isPending && variables !== to,
  })
  return (
    <>
      {error && <Notice kind="danger" text={error.message} />}
      <Button
        label="Print"
        icon="print-outline"
        {...state('printer')}
        onPress={() => mutate('printer')}
      />
      <Button
        kind="outline"
        label="Share as PDF"
        icon="share-outline"
        {...state('pdf')}
        onPress={() => mutate('pdf')}
      />
      {PDF_HINT && <Hint centred>{PDF_HINT}</Hint>}
    </>
  )
}
