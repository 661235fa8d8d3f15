import { Component, type PropsWithChildren } from 'react';

import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

/** Replaces children that fail to render with `ErrorScreen`, whose Retry mounts them anew. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;

    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
