import { safeFileName } from '@classround/core'
import type { ReactNode } from 'react'
import { useReadNow, type ReadNow } from '../api/useRead'
import { PDF_HINT, printHtml, sharePdf } from '../device/output'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Hint } from '../ui/Text'
import { useTask } from '../ui/useTask'

interface PrintButtonsProps {
  nameParts: string[]
  /** Builds the print-out from what the server says now, not from what is on screen. */
  html: (readNow: ReadNow) => Promise<string>
}

/** A phone cannot say whether it can print, so the PDF is always offered too. */
export function PrintButtons({ nameParts, html }: PrintButtonsProps): ReactNode {
  const readNow = useReadNow()
  const { start, isPending, input, error } = useTask(async (to: 'printer' | 'pdf') =>
    to === 'printer'
      ? printHtml(await html(readNow))
      : sharePdf(safeFileName(nameParts, 'pdf'), await html(readNow)),
  )
  const state = (to: typeof input): { busy: false | string; disabled: boolean } => ({
    busy: isPending && input === to && 'Preparing…',
    disabled: isPending && input !== to,
  })
  return (
    <>
      {error && <Notice kind="danger" text={error.message} />}
      <Button
        label="Print"
        icon="print-outline"
        {...state('printer')}
        onPress={() => start('printer')}
      />
      <Button
        kind="outline"
        label="Share as PDF"
        icon="share-outline"
        {...state('pdf')}
        onPress={() => start('pdf')}
      />
      {PDF_HINT && <Hint centred>{PDF_HINT}</Hint>}
    </>
  )
}
