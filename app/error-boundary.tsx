import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces a crashed screen with a way back. The store lives above it, so no data is lost. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="auto-fix"
          title="That spell fizzled"
          message="Something went wrong on this screen. Your characters are safe."
          action={{ label: 'Back to Spells', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
