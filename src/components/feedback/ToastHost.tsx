import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon, type IconName } from '../ui/Icon.tsx';
import type { ToastType } from './show-toast.ts';

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" />,
  info: (toast) => <ToastCard {...toast} icon="information-circle" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

interface ToastCardProps {
  icon: IconName;
  text1?: string;
  isVisible: boolean;
}

function ToastCard({ icon, text1, isVisible }: ToastCardProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Icon name={icon} color={usePalette().surface} />
      <AppText weight="500" color="surface" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
