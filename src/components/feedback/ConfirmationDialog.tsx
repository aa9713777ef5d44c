import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';

import type { Confirmation } from '../../hooks/common/useConfirmation.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';

interface Props extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a dialog that opens while the previous one is still fading out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText role="heading" variant="metric">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              size="riding"
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="neutral"
              size="riding"
              onPress={() => onAnswer(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: palette.surface,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
