import { Component, type ReactNode } from 'react';
import { EmptyState } from '../display/EmptyState';
import { Page } from './Page';

interface Props {
  /** Leaves the broken screen. Without it, the only offer is to try again. */
  onBack?: () => void;
  children: ReactNode;
}

/** Catches a screen that throws, and offers another try and a way back. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.crashed) return children;
    const retry = { label: 'Try again', onPress: () => this.setState({ crashed: false }) };
    return (
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen hit a problem"
          message="Everything you saved is still on this phone."
          actions={onBack ? [{ label: 'Go back', onPress: onBack }, retry] : [retry]}
        />
      </Page>
    );
  }
}
