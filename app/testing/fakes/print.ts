import { Platform } from 'react-native'
import { codedError, failIfBroken, phone } from '../phone'

export async function printAsync({ html, width = 612, height = 792 }) {
  phone.paper = [width, height]
  failIfBroken('print', 'ERR_PRINTING_JOB_FAILED')
  // Android resolves as soon as its dialog opens; iOS rejects when its dialog is closed.
  if (phone.cancelPrint && Platform.OS === 'ios') throw codedError('ERR_PRINT_INCOMPLETE')
  if (!phone.cancelPrint) phone.printed.push(html)
}

export async function printToFileAsync({ html, base64, width = 612, height = 792 }) {
  phone.paper = [width, height]
  const uri = 'file:///module-cache/Print/generated.pdf'
  phone.files.set(uri, Buffer.from(html))
  return { uri, numberOfPages: 1, base64: base64 && Buffer.from(html).toString('base64') }
}
