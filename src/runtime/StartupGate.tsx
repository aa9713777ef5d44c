import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../hooks/common/useRuntime.ts';

interface Props {
  children: ReactNode;
}

/** Keeps the splash screen up until the stored state is restored. */
export function StartupGate({ children }: Props): ReactNode {
  const { startup } = useRuntime();
  const [outcome, setOutcome] = useState<{ error?: unknown }>();

  useEffect(() => {
    void startup
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .then(hideSplashScreen);
  }, [startup]);

  if (outcome?.error) throw outcome.error;
  return outcome ? children : null;
}
