import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Retrying remounts `children`, which resets navigation to the first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="This screen ran into a problem. Everything you saved is still here."
          retryLabel="Back to start"
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
