import { rubricInput, type RubricContent } from '../contract/rubrics'
import { LIMITS } from '../limits'

export interface RubricIssue {
  path: PropertyKey[]
  message: string
}

const check = (rubric: RubricContent): RubricIssue[] =>
  rubricInput.safeParse(rubric).error?.issues ?? []

/** All that stops a save. The schema does not look into an overlong list, so that is done here. */
export function rubricIssues(rubric: RubricContent): RubricIssue[] {
  if (rubric.criteria.length <= LIMITS.criteria) return check(rubric)
  const within = rubric.criteria.flatMap((criterion, index) =>
    check({ ...rubric, criteria: [criterion] })
      .filter(({ path }) => path[0] === 'criteria')
      .map(({ path, message }) => ({ path: ['criteria', index, ...path.slice(2)], message })),
  )
  return [...check(rubric), ...within]
}
