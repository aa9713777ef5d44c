import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/ui/AppText.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Logo } from '../../components/ui/Logo.tsx';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { ONBOARDING_STEPS, useOnboarding } from '../../hooks/onboarding/useOnboarding.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { OnboardingArt } from './art/OnboardingArt.tsx';
import { OnboardingActions } from './OnboardingActions.tsx';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onboarding = useOnboarding();
  const { step, stepIndex } = onboarding;
  useAnnouncement(t(`onboarding.${step}.title`));

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        {stepIndex > 0 ? (
          <IconButton
            icon="chevron-back"
            label={t('actions.back')}
            onPress={onboarding.goBack}
            style={styles.back}
          />
        ) : (
          <>
            <Logo size={32} />
            <AppText variant="metric">{t('onboarding.appName')}</AppText>
          </>
        )}
        <View
          accessible
          role="img"
          aria-label={t('onboarding.progress', {
            number: stepIndex + 1,
            total: ONBOARDING_STEPS.length,
          })}
          style={styles.progress}
        >
          {ONBOARDING_STEPS.map((name) => (
            <View key={name} style={[styles.dot, name === step && styles.currentDot]} />
          ))}
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <OnboardingArt step={step} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" isCentered>
            {t(`onboarding.${step}.title`)}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t(`onboarding.${step}.message`)}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <OnboardingActions onboarding={onboarding} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  back: { marginLeft: -spacing.md },
  progress: { flexDirection: 'row', gap: 6, marginLeft: 'auto' },
  dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: palette.border },
  currentDot: { width: 22, backgroundColor: palette.primary },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  text: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  actions: { gap: spacing.md, padding: spacing.lg },
}));
