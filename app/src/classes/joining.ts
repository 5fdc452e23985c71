import { cardLink, readCardLink, type Answer, type Student } from '@classround/core'

/** How students reach this server. */
export interface Joining {
  /** Where they enter their code. */
  address: string
  linkOf(student: Student): string
  /** Set when no other device can open that address. */
  warning?: string
}

const THIS_DEVICE = /^https?:\/\/(127\.[\d.]+|0\.0\.0\.0|\[::1?\]|(.+\.)?localhost)(:\d+)?$/

/** Without a public address, the one that the teacher uses is the best that is known. */
export function joiningOf({ publicUrl }: Answer<'site'>, server: string): Joining {
  const origin = publicUrl ?? server
  return {
    address: `${origin}/student`,
    linkOf: ({ joinLink }) => cardLink({ ...readCardLink(joinLink)!, origin }),
    warning: THIS_DEVICE.test(origin)
      ? `${origin} opens on this computer only. For students' own devices, start Classround with --lan or set PUBLIC_URL.`
      : undefined,
  }
}
