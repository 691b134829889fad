import { Component } from 'react';
import { View } from 'react-native';
import { restartApp } from '../../services/device/lifecycle';
import { themedStyles } from '../../styles/scheme';
import { SPACE } from '../../styles/tokens';
import { Button, EmptyState } from '../ui';

function Crashed({ onBack }) {
  return (
    <View style={useStyles().page}>
      <EmptyState
        title="This screen didn’t open"
        text="Check your signal and try again. Your matches are safe."
      >
        <Button label="Try again" onPress={restartApp} />
        {onBack && <Button kind="secondary" label="Go back" onPress={onBack} />}
      </EmptyState>
    </View>
  );
}

/** Catches a screen that fails to draw, or whose code the browser could not fetch. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? <Crashed onBack={this.props.onBack} /> : this.props.children;
  }
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.lg, backgroundColor: palette.page },
}));
