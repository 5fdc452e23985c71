import { assign, cancel, hasGone, isAbout, type Participant } from './participants'

/** One form for the talk that is on, to everyone who is present and not giving it. */
export function assignTalk(everyone: Participant[], onStage: string | undefined): void {
  // A corrected team can turn a listener into a presenter.
  for (const team of everyone.filter(({ status }) => status === 'team'))
    for (const member of everyone.filter((one) => isAbout(team, one))) cancel(member, team)

  const presenter = everyone.find(({ id }) => id === onStage)
  if (!presenter || hasGone(presenter)) return
  for (const giver of everyone)
    if (giver.status === 'active' && !isAbout(presenter, giver)) assign(giver, presenter)
}
