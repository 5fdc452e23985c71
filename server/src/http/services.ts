import type {
  Answer,
  EndpointName,
  Endpoints,
  ReadName,
  ServiceArgs,
  WriteName,
} from '@classround/core'
import * as ownAccount from '../accounts/ownAccount'
import * as accounts from '../accounts/service'
import * as classes from '../classes/service'
import * as review from '../comments/reading'
import * as comments from '../comments/service'
import type { StudentCaller, TeacherCaller, Visitor } from '../context'
import * as evaluations from '../evaluations/service'
import * as studentViews from '../evaluations/views'
import * as monitor from '../monitor'
import type { Listing } from '../paging'
import * as attendance from '../periods/attendance'
import * as periods from '../periods/service'
import * as talks from '../talks/service'
import * as copies from '../term/copies'
import * as records from '../term/records'
import * as results from '../results/service'
import * as rubrics from '../rubrics/service'
import * as site from '../site'
import * as departure from '../students/departure'
import * as students from '../students/service'
import * as studentSessions from '../students/sessions'
import * as marks from '../teams/marks'
import * as teams from '../teams/service'

interface Callers {
  anyone: Visitor
  teacher: TeacherCaller
  student: StudentCaller
}

/** Writes that answer as a read does, which then runs outside their transaction. */
export const ANSWERED_BY = { openReview: 'listComments' } as const satisfies Partial<
  Record<WriteName, ReadName>
>

type Result<A> = A extends { ok: true } ? void : A extends (infer Item)[] ? A | Listing<Item> : A

/** Each endpoint is served by the service function of the same name; the compiler checks that. */
type Services = {
  [N in EndpointName]: (
    caller: Callers[Endpoints[N]['role']],
    ...args: ServiceArgs<N>
  ) => Promise<N extends keyof typeof ANSWERED_BY ? void : Result<Answer<N>>>
}

export const SERVICES: Services = {
  ...site,
  ...accounts,
  ...ownAccount,
  ...classes,
  ...students,
  ...departure,
  ...studentSessions,
  ...teams,
  ...marks,
  ...rubrics,
  ...periods,
  ...attendance,
  ...talks,
  ...studentViews,
  ...monitor,
  ...evaluations,
  ...review,
  ...copies,
  ...records,
  ...comments,
  ...results,
}
