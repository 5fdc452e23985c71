import { hasCode } from '@classround/core'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useInk } from '../theme/LookProvider'
import { GAP } from '../theme/measures'
import { useTicker } from '../time/useTicker'
import { ageText } from '../time/wording'
import { Message } from './Message'
import { Notice } from './Notice'
import { Page } from './Page'
import { useColumn } from './Screen'
import { Stack } from './Stack'
import { Hint } from './Text'

function StaleLine({ query }: { query: UseQueryResult }): ReactNode {
  const age = ageText(useTicker(Date.now) - query.dataUpdatedAt)
  return (
    <View style={[useColumn(), { paddingTop: GAP.sm }]}>
      <Notice
        kind="warning"
        icon="cloud-offline-outline"
        text={`${hasCode(query.error, 'network') ? 'Offline' : 'Could not refresh'}. Updated ${age}.`}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    </View>
  )
}

export function Waiting(): ReactNode {
  return (
    <Stack style={{ padding: GAP.xl }}>
      <ActivityIndicator color={useInk().accent} aria-label="Loading" />
      <Hint centred>Loading…</Hint>
    </Stack>
  )
}

interface LoadedProps<T> {
  query: UseQueryResult<T>
  /** The screen says for itself when its data is stale. */
  ownStaleLine?: boolean
  children: (data: T) => ReactNode
}

/** A screen's loading, failed and stale states. Stale data stays, under a line with its age. */
export function Loaded<T>({ query, ownStaleLine, children }: LoadedProps<T>): ReactNode {
  const { data, error } = query
  if (data !== undefined && !hasCode(error, 'not_found', 'wrong_state')) {
    return (
      <>
        {error && !ownStaleLine && <StaleLine query={query} />}
        {children(data)}
      </>
    )
  }
  return <Unloaded query={query} />
}

/** In place of an answer that is on its way, or has failed to come. */
export function Unloaded({ query }: { query: UseQueryResult }): ReactNode {
  const { error } = query
  return (
    <Page centred>
      {error ? (
        <Message
          failed
          icon={
            hasCode(error, 'network', 'timeout') ? 'cloud-offline-outline' : 'alert-circle-outline'
          }
          title="This could not be loaded"
          text={error.message}
          action={{
            label: 'Retry',
            busy: query.isFetching && 'Retrying…',
            onPress: () => void query.refetch(),
          }}
        />
      ) : (
        <Waiting />
      )}
    </Page>
  )
}
