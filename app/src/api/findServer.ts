import { ApiError, createApi, hasCode, readCardLink } from '@classround/core'
import { sendTo } from './transport'

const ADDRESS = /^(?:([a-z]+):\/\/)?([\p{L}\d][\p{L}\d.-]*(?::\d{1,5})?)(?:[/?#]\S*)?$/u

/** The Classround server at a typed address or a card's link. Nothing secret is sent to it. */
export async function findServer(text: string): Promise<string> {
  const typed = (readCardLink(text)?.origin ?? text).normalize('NFKC').trim().toLowerCase()
  const [, scheme = 'https', host] = ADDRESS.exec(typed) ?? []
  if (!host) throw new ApiError('invalid', 'Enter an address, like peer.school.example.')
  if (scheme !== 'https') throw new ApiError('invalid', 'The address must start with https.')

  const server = `https://${host}`
  const site = await createApi(sendTo(server))
    .site()
    .catch((error: unknown) => {
      if (!hasCode(error, 'network', 'timeout')) return undefined
      throw new ApiError(
        error.code,
        `${host} could not be reached. Check the address and your connection. If a browser warns about it, use the browser instead.`,
      )
    })
  if (typeof site?.demo !== 'boolean' || site.publicUrl === undefined)
    throw new ApiError('invalid', `${host} did not answer as a Classround server.`)
  return server
}
