import { safeFileName } from '@classround/core'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { useReadNow, type ReadNow } from '../api/useRead'
import { PDF_HINT, printHtml, sharePdf } from '../device/output'
import { usePreference } from '../storage/usePreference'
import { Button } from '../ui/Button'
import { Choices } from '../ui/Choices'
import { LabelledMeter } from '../ui/Gauges'
import { Notice } from '../ui/Notice'
import { Hint } from '../ui/Text'
import { useTask } from '../ui/useTask'

export interface PrintButtonsProps {
  nameParts: string[]
  /** Builds the print-out from what the server says now, not from what is on screen. */
  html: (
    readNow: ReadNow,
    paper: { oneSided: boolean },
    onProgress: (done: number, total: number) => void,
  ) => Promise<string>
  /** It goes to several students, who must not share a leaf. */
  handedOut?: boolean
  /** What the print-out will lack. */
  warning?: string
}

const SIDES = [
  { value: 'double', label: 'Double-sided' },
  { value: 'single', label: 'One-sided' },
] as const

/** A phone cannot say whether it can print, so the PDF is always offered too. */
export function PrintButtons({
  nameParts,
  html,
  handedOut,
  warning,
}: PrintButtonsProps): ReactNode {
  const readNow = useReadNow()
  const remembered = usePreference('print-sides', ['double', 'single'])
  const thisTime = useState<'double' | 'single'>('double')
  // The print dialog of iOS starts on double-sided every time.
  const [sides, setSides] = Platform.OS === 'ios' ? thisTime : remembered
  const paper = { oneSided: !!handedOut && sides === 'single' }
  const [progress, setProgress] = useState<{ done: number; total: number }>()
  const showing = useRef(false)
  useEffect(() => {
    showing.current = true
    return () => void (showing.current = false)
  }, [])
  function onProgress(done: number, total: number): void {
    // Closing the sheet stops a long job, so that no print dialog appears a minute later.
    if (!showing.current) throw new Error('Printing was cancelled.')
    setProgress({ done, total })
  }
  const { start, isPending, input, error } = useTask(async (to: 'printer' | 'pdf') => {
    setProgress(undefined)
    const pages = await html(readNow, paper, onProgress)
    return to === 'printer' ? printHtml(pages) : sharePdf(safeFileName(nameParts, 'pdf'), pages)
  })
  const state = (to: typeof input): { busy: false | string; disabled: boolean } => ({
    busy: isPending && input === to && 'Preparing…',
    disabled: isPending && input !== to,
  })
  return (
    <>
      {handedOut && (
        <>
          <Choices label="Printer" options={SIDES} value={sides} onChange={setSides} />
          <Hint>
            {paper.oneSided
              ? 'No blank pages. Turn double-sided off in the print dialog, or two students share a leaf.'
              : 'Blank backs keep two students from being printed back to back.'}
          </Hint>
        </>
      )}
      {warning && <Notice kind="warning" text={warning} />}
      {isPending && progress && (
        <LabelledMeter
          label="Sheets ready"
          value={`${progress.done} of ${progress.total}`}
          share={progress.done / progress.total}
        />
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
