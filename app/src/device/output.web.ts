let frame: HTMLIFrameElement | undefined

export const discardExports = (): void => frame?.remove()

export async function shareCsv(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
}

/** The frame stays until the next print, because some browsers return before the dialog closes. */
export function printHtml(html: string): Promise<void> {
  discardExports()
  const sheet = Object.assign(document.createElement('iframe'), {
    title: 'Print sheet',
    srcdoc: html,
  })
  sheet.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  frame = document.body.appendChild(sheet)
  return new Promise((resolve) => {
    sheet.onload = () => resolve(sheet.contentWindow?.print())
  })
}

/** A browser makes PDFs from its print dialog. */
export const sharePdf = (_name: string, html: string): Promise<void> => printHtml(html)

export const PDF_HINT = 'For a PDF, choose "Save as PDF" in the print dialog.'
