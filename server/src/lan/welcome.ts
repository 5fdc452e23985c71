import { styleText } from 'node:util'
import { renderUnicodeCompact } from 'uqr'
import type { Adapter } from './adapters'

/** In colours of its own, so that it scans from a light terminal too. */
export const terminalQr = (text: string): string =>
  renderUnicodeCompact(text, { border: 2 }).replace(/.+/g, (row) =>
    process.stdout.isTTY ? styleText(['whiteBright', 'bgBlack'], row) : row,
  )

interface Welcome {
  url: string | null
  fingerprint: string
  others: Adapter[]
  /** The address that was in use before this one. */
  former?: string
}

export const welcome = ({ url, fingerprint, others, former }: Welcome): string =>
  [
    url
      ? `${terminalQr(`${url}/student`)}\nStudents open ${url}/student\nYou open ${url}/teacher`
      : 'This computer is on no network that students can share. Join the Wi-Fi, and the address appears here.',
    former &&
      `The address has changed from ${former}. Printed codes work at the new one, but their QR codes do not: print the cards again, or show the projector view.`,
    `Browsers warn once, because this computer made its own certificate. Its SHA-256 fingerprint:\n${fingerprint}`,
    others.length > 0 &&
      `If students cannot connect, start again with one of these:\n${others.map(({ name, address }) => `  --lan --address ${address}   (${name})`).join('\n')}`,
  ]
    .filter(Boolean)
    .map((part) => `\n${part}\n`)
    .join('')
