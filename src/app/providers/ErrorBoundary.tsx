import {Component, type ReactNode} from 'react';
import {BrandedScreen} from '../../shared/components/layout';
import {Button, EmptyState} from '../../shared/components/ui';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

/** Replaces a screen that failed to render. The session and its sync keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandedScreen>
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title="Something went wrong"
          message="Your saved cases, drafts and photos are safe on this device, and syncing carries on.">
          <Button
            label="Reopen Dewmark"
            icon="refresh"
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </BrandedScreen>
    );
  }
}
