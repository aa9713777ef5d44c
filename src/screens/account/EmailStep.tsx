import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeEmail } from '../../../core/accounts/sign-in.ts';
import { useSendCode } from '../../api/account/sign-in-mutations.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { describeError } from '../../api/describe-error.ts';
import { Button } from '../../components/ui/Button.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Logo } from '../../components/ui/Logo.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import type { SignInFlow } from '../../hooks/account/useSignInFlow.ts';
import { StepHeading } from './StepHeading.tsx';

interface Props extends SignInFlow {
  reason?: string;
}

export function EmailStep({ form, updateForm, reason }: Props): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendCode();

  function showError(error: Error): void {
    const isInvalid = hasErrorCode(error, 'VALIDATION_FAILED');
    updateForm({ error: isInvalid ? t('account.email.invalid') : describeError(error) });
  }

  function submitEmail(): void {
    if (sendCode.isPending) return;
    const email = normalizeEmail(form.email);
    sendCode.mutate(
      { email },
      { onSuccess: () => updateForm({ step: 'code', email, code: '' }), onError: showError },
    );
  }

  return (
    <Screen
      footer={
        <Button
          label={t('account.email.submit')}
          isBusy={sendCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <StepHeading
        emblem={<Logo size={48} />}
        title={t('account.email.title')}
        message={reason ?? t('account.email.reason')}
      />
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={t('account.email.hint')}
        error={form.error}
        value={form.email}
        onChangeText={(email) => updateForm({ email })}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <ListSection title={t('account.email.benefitsTitle')}>
        <ListRow icon="warning-outline" title={t('account.email.benefits.hazards')} />
        <ListRow icon="bicycle" title={t('account.email.benefits.trips')} />
        <ListRow icon="people-outline" title={t('account.email.benefits.community')} />
      </ListSection>
    </Screen>
  );
}
