import { expect, it } from 'vitest'
import { cardLink, linksCsv, readCardLink } from './cardLinks'

const card = { origin: 'https://192.168.1.20:3000', code: 'ABCD2345', key: '0f'.repeat(16) }
const link = cardLink(card)

it.each([
  link,
  `Your link is <${link}>.\nSee you on Monday`,
  link.replace('#', '?utm_source=mail#'),
])('finds the card in %s', (text) => expect(readCardLink(text)).toEqual(card))

it.each(['ABCD2345', link.split('#')[0], link.replace(/\.\w+$/, '')])('finds none in %s', (text) =>
  expect(readCardLink(text)).toBeUndefined(),
)

it('keeps names and codes as text in the file of links', () => {
  const student = { displayName: '=Ann', namesake: 1, accessCode: '2345E678', joinLink: link }
  expect(linksCsv([student])).toBe(
    `\ufeffName,Student ID,Code,Link\r\n'=Ann,,2345-E678,${link}\r\n`,
  )
})
