import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import text from '../i18n';
import { COLUMN, SPACE } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';

/** Keeps a fault in one screen from closing the app, and a recording with it. */
export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={[COLUMN, styles.page]}>
        <EmptyState emoji="🚧" {...text.common.crash}>
          <Button
            kind="main"
            title={text.common.retry}
            onPress={() => this.setState({ crashed: false })}
          />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.lg },
});
