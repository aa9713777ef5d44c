import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../../theme/define-styles.ts';
import { spacing } from '../../theme/metrics.ts';
import { TitleBar, type TitleBarProps } from './TitleBar.tsx';

interface Props extends TitleBarProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. Holds the main action. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

/** The frame of a screen without a map: title, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  ...titleBar
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const safeArea = { paddingTop: insets.top, paddingBottom: titleBar.isTab ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TitleBar {...titleBar} />
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
