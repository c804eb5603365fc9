import { Component } from 'react';
import ActionButton from './ActionButton';
import Band from './Band';
import EmptyState from './EmptyState';
import Scroll from './Scroll';

// Keeps a screen that throws from taking the app with it. `onLeave` steps back, where it can.
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { onLeave, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <>
        <Band title="Something went wrong" />
        <Scroll>
          <EmptyState
            icon="alert-circle-outline"
            title="This screen could not be shown"
            message="Everything you saved is still in your books."
          />
          {onLeave && <ActionButton label="Go back" kind="primary" onPress={onLeave} />}
          <ActionButton label="Try again" onPress={() => this.setState({ crashed: false })} />
        </Scroll>
      </>
    );
  }
}
