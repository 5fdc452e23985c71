import * as z from 'zod'
import { LIMITS } from '../limits'
import { charCount } from '../text'
import { lineText, requiredLine } from './fields'

const email = requiredLine('Email', LIMITS.email)
  .toLowerCase()
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+$/, 'Enter an email address, like name@school.org.')

const password = z
  .string('Password must be text.')
  .min(1, 'Password is required.')
  .refine(
    (text) => charCount(text) <= LIMITS.password,
    `Password can have at most ${LIMITS.password} characters.`,
  )

const newPassword = password.refine(
  (text) => charCount(text) >= LIMITS.passwordMin,
  `Use at least ${LIMITS.passwordMin} characters.`,
)

export const signUpInput = z.object({
  displayName: requiredLine('Your name', LIMITS.teacherName),
  email,
  password: newPassword,
  signupCode: lineText('Sign-up code', LIMITS.password).optional(),
})
export const signInInput = z.object({ email, password })
export const accountChange = signUpInput.pick({ displayName: true })
export const passwordChange = z.object({ currentPassword: password, password: newPassword })
export const resetRequestInput = z.object({ email })
export const resetLinkInput = z.object({ token: z.string().max(100) })
export const newPasswordInput = resetLinkInput.extend({ password: newPassword })
export const codeInput = z.object({
  code: z.string().max(64),
  /** From a card's link. */
  key: z.string().min(1).max(64).optional(),
})

export const teacherSessionAnswer = z.object({ token: z.string(), teacherId: z.string() })
export const resetAnswer = z.object({ delivery: z.enum(['email', 'outbox']) })
export const accountAnswer = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
})
export const studentSessionAnswer = z.object({
  token: z.string(),
  studentId: z.string(),
  displayName: z.string(),
  namesake: z.number(),
  className: z.string(),
})
export const siteAnswer = z.object({
  publicUrl: z.string().nullable(),
  demo: z.boolean(),
  protocol: z.number(),
  needsSignupCode: z.boolean(),
  webBuild: z.string().nullable(),
})
