import { Component, type ReactNode } from 'react'
import { Card } from './Card'
import { Message } from './Message'
import { Page } from './Page'

/** Catches a fault in rendering, so that it never leaves a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    return (
      <Page centred>
        <Card>
          <Message
            failed
            icon="bug-outline"
            title="Something went wrong"
            text="Your drafts are kept on this device."
            action={{ label: 'Retry', onPress: () => this.setState({ crashed: false }) }}
          />
        </Card>
      </Page>
    )
  }
}
