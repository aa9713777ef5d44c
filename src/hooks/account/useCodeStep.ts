import { useTranslation } from 'react-i18next';

import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '../../../core/accounts/sign-in.ts';
import {
  isCodeRejection,
  useCreateSession,
  useSendCode,
} from '../../api/account/sign-in-mutations.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { describeError } from '../../api/describe-error.ts';
import { showToast } from '../../components/feedback/show-toast.ts';
import { useCountdown } from './useCountdown.ts';
import type { SignInFlow } from './useSignInFlow.ts';

const RESEND_DELAY_S = 30;

interface CodeStepState {
  isSubmitting: boolean;
  isResending: boolean;
  resendDelayS: number;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeStep({ form, updateForm }: SignInFlow): CodeStepState {
  const { t } = useTranslation();
  const createSession = useCreateSession();
  const sendCode = useSendCode();
  const countdown = useCountdown(RESEND_DELAY_S);
  const { email } = form;

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'ACCOUNT_NOT_FOUND')) updateForm({ step: 'account' });
    else if (isCodeRejection(error)) updateForm({ code: '', error: describeError(error) });
    else updateForm({ error: describeError(error) });
  }

  function verifyCode(code: string): void {
    if (createSession.isPending) return;
    if (code.length < SIGN_IN_CODE_LENGTH) updateForm({ error: t('account.code.incomplete') });
    else createSession.mutate({ email, code }, { onError: handleError });
  }

  function changeCode(text: string): void {
    const code = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (code === form.code) return;
    updateForm({ code });
    if (code.length === SIGN_IN_CODE_LENGTH) verifyCode(code);
  }

  function handleResent(): void {
    updateForm({ code: '' });
    countdown.restart();
    showToast(t('account.code.resent'));
  }

  return {
    isSubmitting: createSession.isPending,
    isResending: sendCode.isPending,
    resendDelayS: countdown.remainingS,
    changeCode,
    submitCode: () => verifyCode(form.code),
    resendCode: () => sendCode.mutate({ email }, { onSuccess: handleResent, onError: handleError }),
  };
}
