import { Component } from 'react';

import { Button } from './Button';
import { Hero } from './Hero';
import { Screen } from './Screen';

/** Reports a render error to `onError`, and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen isCentered>
        <Hero
          icon="healing"
          title="Something went wrong"
          message="Everything you saved is safe, and your sitter’s link still works."
        />
        <Button label="Back to Backsoon" onPress={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
