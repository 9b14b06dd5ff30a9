import { Component, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';

import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Unsnag ran into an unexpected error. Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </ErrorScreen>
    );
  }
}
