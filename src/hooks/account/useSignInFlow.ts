import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppSelector } from '../../store/hooks.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useCurrentUser } from './useCurrentUser.ts';

interface SignInForm {
  step: 'email' | 'code' | 'account';
  email: string;
  code: string;
  displayName: string;
  /** Why the current step was not accepted, in the rider's words. */
  error?: string;
}

export interface SignInFlow {
  form: SignInForm;
  /** Also clears the error, unless `changes` holds a new one. */
  updateForm: (changes: Partial<SignInForm>) => void;
}

/** Holds what the rider typed across the steps, and leaves the screen once they are signed in. */
export function useSignInFlow(): SignInFlow {
  const navigation = useNavigation();
  const { session } = useRuntime();
  const isSignedIn = useCurrentUser() !== undefined;
  const email = useAppSelector((state) => state.session.expiredAccount?.email ?? '');
  const [form, setForm] = useState<SignInForm>({ step: 'email', email, code: '', displayName: '' });
  const [deferredAction] = useState(() => session.takeDeferredAction());

  function updateForm(changes: Partial<SignInForm>): void {
    setForm((current) => ({ ...current, error: undefined, ...changes }));
  }

  usePreventRemove(form.step !== 'email' && !isSignedIn, () => updateForm({ step: 'email' }));

  useEffect(() => {
    if (!isSignedIn) return;
    navigation.goBack();
    deferredAction?.();
  }, [isSignedIn, navigation, deferredAction]);

  return { form, updateForm };
}
