import { PROTOCOL } from '@classround/core'
import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import {
  backend,
  choose,
  classroom,
  launch,
  sees,
  storedDrafts,
  tap,
  type,
} from '../../testing/driver'

jest.mock('../device/serverUrl', () => ({ serverUrl: null }))

const [SCHOOL, COLLEGE] = ['https://peer.school.example', 'https://college.example']
const linkListeners = new Set()
let servers, calls

beforeEach(() => {
  backend.api.context.publicUrl = SCHOOL
  servers = { [SCHOOL]: backend.api.fetch, 'https://shop.example': async () => new Response('<p>') }
  calls = []
  globalThis.fetch = async (url, init) => {
    calls.push(`${url} ${init.headers.authorization ?? ''}`.trim())
    return servers[/^\w+:\/\/[^/]+/.exec(url)[0]](url, init)
  }
  Linking.getInitialURL.mockResolvedValue(null)
  Linking.addEventListener.mockImplementation((_, listener) => {
    linkListeners.add(listener)
    return { remove: () => linkListeners.delete(listener) }
  })
})

const openLink = (url) => act(async () => linkListeners.forEach((listener) => listener({ url })))

async function enterAddress(text) {
  await type("Your school's address", text)
  await tap('Continue')
}

test('it asks once for an https Classround server, and remembers it', async () => {
  launch()
  for (const [typed, message] of [
    ['my school', 'Enter an address'],
    ['http://peer.school.example', 'must start with https'],
    ['shop.example', 'did not answer as a Classround server'],
    ['nowhere.example', 'could not be reached'],
  ]) {
    await enterAddress(typed)
    await sees(message)
  }
  expect(calls).toEqual(['https://shop.example/site', 'https://nowhere.example/site'])
  await enterAddress(' Peer.School.example/student ')
  await sees('I have a code')
  launch()
  await tap('Not at peer.school.example?')
  expect((await screen.findByLabelText("Your school's address")).props.value).toBe(
    'peer.school.example',
  )
})

test("a pasted card's link finds the school and signs in", async () => {
  const { seats } = await classroom()
  launch()
  await enterAddress(`Your link: ${seats[0].joinLink}`)
  await sees('Signed in as Adam Rask')
})

test("it opens a card's link, from a cold start and while it runs", async () => {
  const { seats } = await classroom()
  Linking.getInitialURL.mockResolvedValue(seats[0].joinLink.replace('https', 'classround'))
  launch()
  await sees('This card is from peer.school.example')
  expect(calls).toEqual([])
  await tap('Use this address', 'Rate classmates')

  await openLink(seats[1].joinLink)
  await tap('Stay signed in')
  await sees('Start rating')
  await openLink(seats[1].joinLink)
  await tap('Switch to Bram Oyelaran')
  await sees('Signed in as Bram Oyelaran')
})

test("another school's card asks first, and never gets this school's token", async () => {
  const college = await globalThis.serverSide.createMemoryApi()
  college.context.publicUrl = COLLEGE
  servers[COLLEGE] = college.fetch
  const there = await globalThis.serverSide.setUpClassroom(college.client, {
    names: ['Zoe Marsh'],
    draft: true,
  })
  launch()
  await enterAddress((await classroom()).seats[0].joinLink)
  await sees('Rate classmates')
  const token = /Bearer \S+/.exec(calls.join(' '))[0]

  await openLink(there.seats[0].joinLink)
  await sees('signs out whoever is here now')
  await tap('Use this address')
  await sees('Signed in as Zoe Marsh')
  await sees('Nothing to do yet')
  expect(calls.filter((call) => call.startsWith(COLLEGE)).join()).not.toContain(token)
  expect(calls).toContain(`${SCHOOL}/session ${token}`)
  await college.close()
})

test("it opens its own server's reset link, and no other's", async () => {
  const { email } = await classroom()
  await backend.api.client().requestReset({ email })
  const link = /https\S+/.exec(backend.api.mail[0].text)[0]
  launch()
  await enterAddress(SCHOOL)
  await sees('I have a code')
  await openLink(link.replace(SCHOOL, `${SCHOOL}.shop.example`))
  expect(screen.queryByText('Choose a new password')).toBeNull()
  await openLink(link)
  await type('New password', 'a new password')
  await tap('Save password')
  await sees('8B Science')
})

test.each([
  [{ protocol: PROTOCOL + 1 }, 'This app is older than its server'],
  [{}, 'This app is newer than its server'],
])('a server that says %j is named as such, and drafts wait', async (version, message) => {
  launch()
  await enterAddress((await classroom()).seats[0].joinLink)
  await tap('Rate classmates', 'Start rating')
  await choose(/^Listening: 4/)
  servers[SCHOOL] = async (url, init) =>
    url.endsWith('/site')
      ? new Response(JSON.stringify({ publicUrl: null, demo: false, ...version }))
      : backend.api.fetch(url, init)
  launch()
  await sees(message)
  expect(await storedDrafts()).toHaveLength(1)

  servers[SCHOOL] = backend.api.fetch
  await tap('Check again', 'Rate classmates')
  await sees('Draft kept on this device')
})
