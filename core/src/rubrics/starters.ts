import type { RubricContent } from '../contract/rubrics'

type StarterCriterion = [title: string, description: string, weight: number, levels: string[]]

export interface Starter {
  key: string
  name: string
  labels: string[]
  commentPrompt: string
  criteria: StarterCriterion[]
}

const PROFICIENCY = ['Beginning', 'Developing', 'Proficient', 'Excellent']

// prettier-ignore
export const STARTERS: Starter[] = [
  {
    key: 'teamwork',
    name: 'Teamwork',
    labels: ['Never', 'Rarely', 'Sometimes', 'Often', 'Always'],
    commentPrompt: 'One thing they did that helped the team, and one thing to try next time.',
    criteria: [
      ['Contribution', 'Did a fair share of the work', 2, ['Left the work to others', 'Did a little when pressed', 'Did some of their share', 'Did their full share', 'Did their share and helped with the rest']],
      ['Listening', 'Let others finish and built on their ideas', 1, ['Talked over people or ignored them', 'Listened only to some of us', 'Listened, but seldom used our ideas', 'Listened and answered our ideas', 'Drew everyone in and built on what they said']],
      ['Reliability', 'Did what they said, on time', 1, ['Did not finish what they took on', 'Finished late, after reminders', 'Finished with a reminder', 'Finished on time', 'Finished on time and kept us informed']],
      ['Respect', 'Handled disagreement fairly', 1, ['Put people down', 'Insisted on their own way', 'Was polite until we disagreed', 'Disagreed politely', 'Helped us settle disagreements']],
    ],
  },
  {
    key: 'presentation',
    name: 'Presentation',
    labels: PROFICIENCY,
    commentPrompt: 'One thing that worked, and one next step.',
    criteria: [
      ['Content', 'Knew the topic and backed up each point', 2, ['I could not tell the main point', 'A main point, with little support', 'Clear points, backed by examples', 'Convincing points that taught me something']],
      ['Structure', 'Was easy to follow from start to finish', 1, ['Jumped between ideas', 'Had an order, but lost me at times', 'Had a clear start, middle and end', 'Each part led naturally to the next']],
      ['Delivery', 'Spoke clearly and to the audience', 1, ['Hard to hear or understand', 'Mostly read from notes', 'Spoke clearly and looked up', 'Held our attention throughout']],
      ['Visuals', 'Used slides or props that helped', 1, ['Missing or distracting', 'Crowded or hard to read', 'Readable and on topic', 'Made hard ideas easy to see']],
    ],
  },
  {
    key: 'writing',
    name: 'Writing',
    labels: PROFICIENCY,
    commentPrompt: 'One part that worked for you as a reader, and one change that would help most.',
    criteria: [
      ['Main idea', 'Makes one clear point and keeps to it', 2, ['I could not find the point', 'The point is there, but drifts', 'The point is clear throughout', 'The point is clear and made me think']],
      ['Evidence', 'Supports claims with details or sources', 2, ['Claims stand alone', 'Some support, not explained', 'Most claims are supported', 'Well-chosen support, always explained']],
      ['Organisation', 'Puts ideas in a helpful order', 1, ['No order that I could follow', 'Some paragraphs are out of place', 'One idea to a paragraph, in order', 'Each paragraph builds on the last']],
      ['Language', 'Uses clear words and correct sentences', 1, ['Errors hide the meaning', 'Errors slow the reader down', 'Clear, with a few slips', 'Precise and a pleasure to read']],
    ],
  },
  {
    key: 'lab',
    name: 'Lab work',
    labels: PROFICIENCY,
    commentPrompt: 'One thing they did with care, and one thing to do differently in the next lab.',
    criteria: [
      ['Safety', 'Followed the safety rules', 2, ['Ignored the rules', 'Needed reminders', 'Followed the rules', 'Followed the rules and looked out for others']],
      ['Method', 'Carried out the steps with care', 1, ['Skipped or rushed steps', 'Followed the steps with help', 'Followed the steps accurately', 'Spotted and fixed sources of error']],
      ['Records', 'Wrote down what happened', 1, ['Recorded nothing', 'Left gaps or left out units', 'Complete, with units', 'Clear enough for others to repeat']],
      ['Sharing the bench', 'Took turns and cleaned up', 1, ['Took over or stood by', 'Joined in when asked', 'Took turns and cleaned up', 'Made sure everyone had a part']],
    ],
  },
  {
    key: 'discussion',
    name: 'Discussion',
    labels: PROFICIENCY,
    commentPrompt: 'One point of theirs that made you think, and one way to add more next time.',
    criteria: [
      ['Preparation', 'Came ready to talk about the material', 1, ['Had not looked at it', 'Knew parts of it', 'Knew it well', 'Brought notes and questions']],
      ['Reasoning', 'Gave reasons for their views', 2, ['Gave no reasons', 'Gave reasons when asked', 'Backed up most views', 'Weighed evidence on both sides']],
      ['Responding', 'Answered what others said', 1, ['Ignored other speakers', 'Agreed or disagreed without saying why', 'Built on what others said', 'Connected ideas and moved us forward']],
      ['Making room', 'Shared the talking time', 1, ['Interrupted or never joined in', 'Spoke far more or less than their turn', 'Took turns fairly', 'Invited quieter people in']],
    ],
  },
  {
    key: 'young',
    name: 'Working together (ages 8 to 11)',
    labels: ['🌱 Not yet', '🙂 Sometimes', '🌟 Always'],
    commentPrompt: 'Write one thing they did well, and one thing to try next time.',
    criteria: [
      ['Helping', 'Did they help with the work?', 1, ['Let others do the work', 'Did some of the work', 'Did their part and helped us']],
      ['Listening', 'Did they listen to you?', 1, ['Talked when it was my turn', 'Listened some of the time', 'Listened to everyone']],
      ['Being kind', 'Were they kind and fair?', 1, ['Forgot to share or use kind words', 'Was kind some of the time', 'Shared and used kind words']],
    ],
  },
]

export const starterRubric = (starter: Starter, newId: () => string): RubricContent => ({
  name: starter.name,
  scaleMin: 1,
  scaleMax: starter.labels.length,
  scaleLabels: starter.labels,
  commentPrompt: starter.commentPrompt,
  criteria: starter.criteria.map(([title, description, weight, levels]) => ({
    id: newId(),
    title,
    description,
    weight,
    levels,
  })),
})
