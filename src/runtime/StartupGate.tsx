import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { loadIconFonts } from '../components/ui/Icon.tsx';
import { useRuntime } from '../hooks/common/useRuntime.ts';
import { logError } from '../utils/log-error.ts';

interface Props {
  children: ReactNode;
}

/** Keeps the splash screen up until the stored state is restored and the icon fonts are loaded. */
export function StartupGate({ children }: Props): ReactNode {
  const { startup } = useRuntime();
  const [outcome, setOutcome] = useState<{ error?: unknown }>();

  useEffect(() => {
    void Promise.all([startup, loadIconFonts().catch(logError)])
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .then(hideSplashScreen);
  }, [startup]);

  if (outcome?.error) throw outcome.error;
  return outcome ? children : null;
}
