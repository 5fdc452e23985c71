import { plural, type SchoolClass } from '@classround/core'
import type { ReactNode } from 'react'
import { DemoNotice } from '../../accounts/DemoNotice'
import { useRead } from '../../api/useRead'
import type { ScreenProps } from '../../navigation/routes'
import { Button, IconButton } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Disclosure } from '../../ui/Disclosure'
import { Loaded } from '../../ui/Loaded'
import { Message } from '../../ui/Message'
import { Page } from '../../ui/Page'
import { Pill } from '../../ui/Pill'
import { Row, Rows } from '../../ui/Row'
import { Screen } from '../../ui/Screen'

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>): ReactNode {
  const addClass = (): void => navigation.navigate('ClassForm')
  const list = (classes: SchoolClass[]): ReactNode => (
    <Card rows>
      <Rows>
        {classes.map(({ id, name, termLabel, studentCount, openPeriod }) => (
          <Row
            key={id}
            title={name}
            meta={[termLabel, plural(studentCount, 'student')].filter(Boolean).join(' · ')}
            status={openPeriod && <Pill kind="live" label="Period open" />}
            onPress={() => navigation.navigate('ClassDetail', { classId: id })}
          />
        ))}
      </Rows>
    </Card>
  )
  return (
    <Screen
      title="Classes"
      icon="people-outline"
      actions={
        <>
          <Button kind="chip" label="Rubrics" onPress={() => navigation.navigate('Rubrics')} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <Loaded query={useRead('listClasses', [])}>
        {(classes) => {
          const current = classes.filter(({ archived }) => !archived)
          const archived = classes.filter(({ archived }) => archived)
          return classes.length === 0 ? (
            <Page centred>
              <Message
                icon="people-outline"
                title="Create your first class"
                text="Name it, add your students, and print their codes."
                action={{ label: 'New class', icon: 'add', onPress: addClass }}
              />
            </Page>
          ) : (
            <Page footer={<Button label="New class" icon="add" onPress={addClass} />}>
              <DemoNotice />
              {current.length > 0 && list(current)}
              {archived.length > 0 && (
                <Disclosure title={`Archived (${archived.length})`}>{list(archived)}</Disclosure>
              )}
            </Page>
          )
        }}
      </Loaded>
    </Screen>
  )
}
