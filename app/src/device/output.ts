import { Directory, File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print'
import { shareAsync } from 'expo-sharing'

// iOS ignores the page margins in CSS; Android ignores these.
const margins = { top: 36, right: 36, bottom: 36, left: 36 }

const A4 = { width: 595, height: 842 }
const LETTER = { width: 612, height: 792 }
/** As Unicode's CLDR lists them. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

const layout = (): FilePrintOptions => ({
  ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4),
  margins,
  // Android's large-text setting would otherwise overrun pages that are laid out in advance.
  textZoom: 100,
})

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports')

/** Another app may still be reading a shared file, so they stay until sign-out. */
export function discardExports(): void {
  const folder = exportFolder()
  if (folder.exists) folder.delete()
}

async function share(
  name: string,
  mimeType: string,
  UTI: string,
  fill: (file: File) => unknown,
): Promise<void> {
  try {
    exportFolder().create({ idempotent: true })
    const file = new File(exportFolder(), name)
    if (file.exists) file.delete()
    file.create()
    await fill(file)
    await shareAsync(file.uri, { mimeType, UTI, dialogTitle: name })
  } catch (cause) {
    throw new Error('The file could not be shared. Check that this device has free space.', {
      cause,
    })
  }
}

export const shareCsv = (name: string, text: string): Promise<void> =>
  share(name, 'text/csv', 'public.comma-separated-values-text', (file) => file.write(text))

export const sharePdf = (name: string, html: string): Promise<void> =>
  share(name, 'application/pdf', 'com.adobe.pdf', async (file) => {
    const { uri, base64 } = await printToFileAsync({ html, ...layout(), base64: true })
    try {
      new File(uri).delete()
    } catch {
      // Expo Go on Android keeps the module's copy out of reach.
    }
    file.write(base64!, { encoding: 'base64' })
  })

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...layout() })
  } catch (cause) {
    // How iOS reports that the person closed the dialog.
    if ((cause as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return
    throw new Error('Printing is not available here. Use "Share as PDF" instead.', { cause })
  }
}

export const PDF_HINT: string | undefined = undefined
