import { Component, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { PlainPage } from '../ui/plain-page';

/** Keeps a fault in one screen from taking the tabs, sync and alarms down with it. */
export class FaultBoundary extends Component<{ children: ReactNode }, { fault: Error | null }> {
  override state = { fault: null as Error | null };

  static getDerivedStateFromError = (fault: Error) => ({ fault });

  override render() {
    if (!this.state.fault) return this.props.children;
    return (
      <PlainPage>
        <EmptyState
          title="This screen ran into a fault."
          hint={`Your saved work is safe. (${this.state.fault.message})`}
        >
          <Button label="Try again" onPress={() => this.setState({ fault: null })} />
        </EmptyState>
      </PlainPage>
    );
  }
}
