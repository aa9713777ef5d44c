import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../core/accounts/sign-in.ts';
import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { IconCircle } from '../../components/ui/IconCircle.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useCodeStep } from '../../hooks/account/useCodeStep.ts';
import type { SignInFlow } from '../../hooks/account/useSignInFlow.ts';
import { spacing } from '../../theme/metrics.ts';
import { CodeField } from './CodeField.tsx';
import { StepHeading } from './StepHeading.tsx';

export function CodeStep(flow: SignInFlow): ReactElement {
  const { t } = useTranslation();
  const step = useCodeStep(flow);
  const { email, code, error } = flow.form;

  return (
    <Screen
      footer={
        <Button
          label={t('actions.continue')}
          isBusy={step.isSubmitting}
          onPress={step.submitCode}
        />
      }
    >
      <StepHeading
        emblem={<IconCircle icon="mail-unread-outline" size={48} />}
        title={t('account.code.title')}
        message={t('account.code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <CodeField code={code} error={error} onChange={step.changeCode} />
      {step.resendDelayS > 0 ? (
        <AppText color="textSecondary" isCentered style={styles.countdown}>
          {t('account.code.resendIn', { seconds: step.resendDelayS })}
        </AppText>
      ) : (
        <Button
          label={t('account.code.resend')}
          variant="text"
          size="compact"
          isBusy={step.isResending}
          onPress={step.resendCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
