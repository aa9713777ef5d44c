import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import { isCodeRejection, useCreateAccount } from '../../api/account/sign-in-mutations.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { describeError } from '../../api/describe-error.ts';
import { Button } from '../../components/ui/Button.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import type { SignInFlow } from '../../hooks/account/useSignInFlow.ts';
import { StepHeading } from './StepHeading.tsx';

export function AccountStep({ form, updateForm }: SignInFlow): ReactElement {
  const { t } = useTranslation();
  const createAccount = useCreateAccount();
  const { email, code, displayName } = form;

  function showError(error: Error): void {
    if (hasErrorCode(error, 'VALIDATION_FAILED')) {
      updateForm({ error: t('account.create.invalid', TEXT_LIMITS.displayName) });
    } else if (isCodeRejection(error)) {
      updateForm({ step: 'code', code: '', error: t('errors.CODE_EXPIRED') });
    } else {
      updateForm({ error: describeError(error) });
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t('account.create.submit')}
          isBusy={createAccount.isPending}
          onPress={() => createAccount.mutate({ email, code, displayName }, { onError: showError })}
        />
      }
    >
      <StepHeading
        title={t('account.create.title')}
        message={t('account.create.message', { email })}
      />
      <TextField
        label={t('account.create.label')}
        hint={t('account.create.hint')}
        error={form.error}
        value={displayName}
        onChangeText={(text) => updateForm({ displayName: text })}
        maxLength={TEXT_LIMITS.displayName.max}
        hasCounter
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ListSection title={t('account.create.rulesTitle')} footer={t('account.create.agreement')}>
        <ListRow icon="eye-outline" title={t('account.create.rules.honest')} />
        <ListRow icon="heart-outline" title={t('account.create.rules.kind')} />
        <ListRow icon="lock-closed-outline" title={t('account.create.rules.private')} />
      </ListSection>
    </Screen>
  );
}
