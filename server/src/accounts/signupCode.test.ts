import { expect, it } from 'vitest'
import { PASSWORD } from '../testing/classroom'
import { outcome, testApi, testServer, testSettings } from '../testing/harness'

const account = { email: 'lund@school.example', password: PASSWORD, displayName: 'Ms Lund' }

it('limits sign-up to those who have the code, and leaves sign-in alone', async () => {
  const visitor = (await testServer({ ...(await testSettings()), SIGNUP_CODE: 'oak-7' })).client()
  const signUp = (signupCode) => outcome(visitor.signUp({ ...account, signupCode }))
  expect((await visitor.site()).needsSignupCode).toBe(true)
  expect(await signUp()).toMatch(/^403 wrong_signup_code: A sign-up code is needed/)
  expect(await signUp(' oak-7 ')).toBe('ok')
  expect(await signUp('elm-7')).toMatch(/^403 wrong_signup_code: That is not/)
  expect(await outcome(visitor.signIn(account))).toBe('ok')
})

it('is not asked for unless it is set', async () => {
  const visitor = (await testApi()).client()
  expect((await visitor.site()).needsSignupCode).toBe(false)
  expect(await outcome(visitor.signUp({ ...account, signupCode: 'any' }))).toBe('ok')
})

it('cannot be guessed at speed', async () => {
  const api = await testApi()
  Object.assign(api.context, { signupCode: 'oak-7', now: () => 1e12 })
  const guess = (_, i) => outcome(api.client().signUp({ ...account, signupCode: `${i}` }))
  const results = await Promise.all(Array.from({ length: 110 }, guess))
  expect(results.filter((result) => result.startsWith('429'))).toHaveLength(10)
})
