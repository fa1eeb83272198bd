import { Component, type ReactNode } from 'react';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { closeSheet } from '@/lib/stores/overlay.store';

interface CrashBoundaryProps {
  onCrash: () => void;
  children: ReactNode;
}

/** Shows nothing of the error itself, whose message could quote a record. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    closeSheet();
    this.props.onCrash();
  }

  private startAgain = (): void => this.setState({ hasCrashed: false });

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <MessageScreen
        glyph="warning"
        tone="danger"
        title="Something went wrong"
        message="This screen could not be shown. Everything that you saved is still on this phone."
        actions={[{ label: 'Try again', onPress: this.startAgain }]}
      />
    );
  }
}
