import { Component } from 'react'

import type { ReactNode } from 'react'

interface ErrorBoundaryProps {
  onError: (error: unknown) => void
  /** `resetError` mounts `children` again. */
  renderFallback: (resetError: () => void) => ReactNode
  children: ReactNode
}

interface ErrorBoundaryState {
  hasError: boolean
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    return this.state.hasError ? this.props.renderFallback(() => this.setState({ hasError: false })) : this.props.children
  }
}
