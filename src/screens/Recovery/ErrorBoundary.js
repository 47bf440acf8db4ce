import { Component } from 'react';
import Button from '../../components/controls/Button';
import MessagePage from '../../components/layout/MessagePage';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';

/** Catches render errors. Retrying remounts `children`, which restarts navigation at Home. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenHeader title="Rotacell" />
        <MessagePage
          icon="restart"
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is still on this phone."
        >
          <Button
            label="Try again"
            icon="refresh"
            onPress={() => this.setState({ hasError: false })}
          />
        </MessagePage>
      </Screen>
    );
  }
}
