import { Component, type ReactNode } from 'react';
import { Screen, StateMessage, StatusBarBackdrop } from '@/app/components/ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a screen that failed to render. Its button mounts the navigator again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StatusBarBackdrop />
        <StateMessage
          icon="construct-outline"
          title="Something went wrong"
          message="This screen stopped working. Everything you saved is safe."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
