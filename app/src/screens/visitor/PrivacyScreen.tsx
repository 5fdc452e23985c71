import type { ReactNode } from 'react'
import { Card } from '../../ui/Card'
import { Page } from '../../ui/Page'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'

const SECTIONS = {
  'What stays private': [
    'Nobody, the teacher included, is shown who gave a score or a comment.',
    'Students see only their own results, after the teacher releases them, and only when at least 3 classmates have rated them.',
    'Students have no account. The app stores no student email and sends them none.',
  ],
  'What cannot be promised': [
    "The teacher sees who took part. From the live counts they can tell who was among a student's raters, but not what each gave.",
    'If every rater gives the top score, or every rater the bottom one, the mean shows it.',
    'The wording of a comment can give away who wrote it.',
    "Raters who compare notes, or a teacher who signs in with students' codes, can work out what another rater gave.",
    "Whoever runs the server can read its database's log of recent changes. When Classround runs on the teacher's laptop, that is the teacher.",
  ],
  'Deleting your data': [
    'Students: ask your teacher to delete you from the class. That erases your name, your code and the ratings you received. Ratings you gave stay, without your name.',
    'Teachers: use "Delete my account and data" in Settings.',
  ],
}

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <Page>
        {Object.entries(SECTIONS).map(([title, paragraphs]) => (
          <Card key={title} title={title}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
      </Page>
    </Screen>
  )
}
