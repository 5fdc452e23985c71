import { expect, it } from 'vitest'
import { PASSWORD } from '../testing/classroom'
import { outcome, testRoom } from '../testing/harness'

const password = 'a new password'

it('changes the name', async () => {
  const { teacher } = await testRoom()
  await teacher.updateAccount({ displayName: ' Dr Lund ' })
  const account = await teacher.getAccount()
  expect(account.displayName).toBe('Dr Lund')
  expect(account).not.toHaveProperty('passwordHash')
})

it('changes the password, which ends other sessions and reset links but not this one', async () => {
  const { api, email, teacher, seats } = await testRoom()
  const visitor = api.client()
  const elsewhere = api.client((await visitor.signIn({ email, password: PASSWORD })).token)
  await visitor.requestReset({ email })
  await teacher.changePassword({ currentPassword: PASSWORD, password })
  const results = await Promise.all(
    [
      teacher.getAccount(),
      seats[0].api.myHome(),
      visitor.signIn({ email, password }),
      visitor.signIn({ email, password: PASSWORD }),
      elsewhere.getAccount(),
      visitor.checkResetLink({ token: /token=(\S+)/.exec(api.mail[0].text)[1] }),
    ].map(outcome),
  )
  expect(results.map((one) => one.slice(0, 3))).toEqual(['ok', 'ok', 'ok', '401', '401', '400'])
})

it('needs the current password, and slows guesses without blocking the teacher', async () => {
  const { api, email, teacher } = await testRoom()
  const guess = () => outcome(teacher.changePassword({ currentPassword: 'guess', password }))
  for (let i = 0; i < 5; i++) expect(await guess()).toMatch(/^403 wrong_current_password/)
  expect(await guess()).toMatch(/^429/)
  expect(await outcome(api.client().signIn({ email, password: PASSWORD }))).toBe('ok')
})
