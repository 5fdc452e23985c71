import { clipText } from './text'

// Two parts of this length and a date stay under the usual 255-byte limit at 4 bytes a character.
const PART_LENGTH = 28

/** A name that is safe on every file system and in a file URL, keeping letters of any script. */
export function safeFileName(parts: string[], extension: string): string {
  const tidy = (part: string): string =>
    clipText(part.normalize().replace(/[^\p{L}\p{M}\p{N}]+/gu, '-'), PART_LENGTH).replace(
      /^-|-$/g,
      '',
    )
  return `${parts.map(tidy).filter(Boolean).join('_') || 'export'}.${extension}`
}
