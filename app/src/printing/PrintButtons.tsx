import { safeFileName } from '@classround/core'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { useReadNow, type ReadNow } from '../api/useRead'
import { PDF_HINT, printHtml, sharePdf } from '../device/output'
import { usePreference } from '../storage/usePreference'
import { Button } from '../ui/Button'
import { Choices } from '../ui/Choices'
import { Notice } from '../ui/Notice'
import { Hint } from '../ui/Text'
import { useTask } from '../ui/useTask'

export interface PrintButtonsProps {
  nameParts: string[]
  /** Builds the print-out from what the server says now, not from what is on screen. */
  html: (readNow: ReadNow, paper: { oneSided: boolean }) => Promise<string>
  /** It goes to several students, who must not share a leaf. */
  handedOut?: boolean
}

const SIDES = [
  { value: 'double', label: 'Double-sided' },
  { value: 'single', label: 'One-sided' },
] as const

/** A phone cannot say whether it can print, so the PDF is always offered too. */
export function PrintButtons({ nameParts, html, handedOut }: PrintButtonsProps): ReactNode {
  const readNow = useReadNow()
  const [sides, setSides] = usePreference('print-sides', ['double', 'single'])
  // iOS always asks its printer for both sides.
  const choosable = handedOut && Platform.OS !== 'ios'
  const paper = { oneSided: !!choosable && sides === 'single' }
  const { start, isPending, input, error } = useTask(async (to: 'printer' | 'pdf') =>
    to === 'printer'
      ? printHtml(await html(readNow, paper))
      : sharePdf(safeFileName(nameParts, 'pdf'), await html(readNow, paper)),
  )
  const state = (to: typeof input): { busy: false | string; disabled: boolean } => ({
    busy: isPending && input === to && 'Preparing…',
    disabled: isPending && input !== to,
  })
  return (
    <>
      {choosable && (
        <>
          <Choices label="Printer" options={SIDES} value={sides} onChange={setSides} />
          <Hint>
            {paper.oneSided
              ? 'No blank pages. Printed double-sided, two students would share a leaf.'
              : 'Blank pages keep each student on leaves of their own.'}
          </Hint>
        </>
      )}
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
