import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSignInFlow } from '../../hooks/account/useSignInFlow.ts';
import { AccountStep } from './AccountStep.tsx';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';

type Props = StaticScreenProps<{ reason?: string } | undefined>;

export function SignInScreen({ route }: Props): ReactElement {
  const flow = useSignInFlow();

  if (flow.form.step === 'code') return <CodeStep {...flow} />;
  if (flow.form.step === 'account') return <AccountStep {...flow} />;
  return <EmailStep {...flow} reason={route.params?.reason} />;
}
