import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@presentation/components/button';
import { Screen } from '@presentation/components/screen';
import { StateView } from '@presentation/components/state-view';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores live above this boundary, so recovery remounts the screens and keeps all data. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateView
          emoji="🥄"
          tone="warning"
          title="Something went wrong"
          message="Your saved recipes and your draft are still on this phone."
        >
          <Button label="Back to Spoonswap" onPress={() => this.setState({ hasError: false })} />
        </StateView>
      </Screen>
    );
  }
}
