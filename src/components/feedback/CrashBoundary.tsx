import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { i18n } from '../../i18n/i18n.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { StatusPanel } from './StatusPanel.tsx';

interface State {
  hasCrashed: boolean;
}

/** The app's error boundary. The runtime is outside it, so a ride keeps recording. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().background }}>
      <StatusPanel
        icon="construct-outline"
        title={i18n.t('status.crashTitle')}
        message={i18n.t('status.crashMessage')}
        action={{ label: i18n.t('actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}
