import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, type ReactNode } from 'react'

import { EmptyState } from '@/components/ui/EmptyState'
import { TabHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'

/** Replaces the app after a render error. Retrying remounts it on the Dashboard. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <Screen header={<TabHeader title="Sward" />}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="Everything you saved is still on this device."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    )
  }
}
