import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { readData } from '../../src/api/api-client.ts';
import { showErrorToast } from '../../src/components/feedback/show-toast.ts';
import { ListRow } from '../../src/components/ui/ListRow.tsx';
import { ListSection } from '../../src/components/ui/ListSection.tsx';
import { useCurrentUser } from '../../src/hooks/account/useCurrentUser.ts';
import { useRuntime } from '../../src/hooks/common/useRuntime.ts';
import type { AppRuntime } from '../../src/runtime/app-runtime.ts';

/** The accounts that the server's development entry seeds. */
const TEST_LOGINS = [
  { title: 'Rider', email: 'rider@example.com', icon: 'bicycle' },
  { title: 'Plus rider', email: 'plus@example.com', icon: 'leaf' },
  { title: 'Moderator', email: 'moderator@example.com', icon: 'shield-checkmark' },
] as const;

export function TestLoginSection(): ReactElement {
  const runtime = useRuntime();
  const user = useCurrentUser();
  const signIn = useMutation({
    mutationFn: (email: string) => signInWithMailedCode(runtime, email),
    onError: showErrorToast,
  });

  return (
    <ListSection title="Sign in as">
      {TEST_LOGINS.map(({ title, email, icon }) => (
        <ListRow
          key={email}
          icon={icon}
          title={title}
          subtitle={email}
          value={email === user?.email ? 'Signed in' : undefined}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </ListSection>
  );
}

/** Runs the real code flow, and reads the code from the development server's mailbox. */
async function signInWithMailedCode(runtime: AppRuntime, email: string): Promise<void> {
  const { api, services, session } = runtime;
  await api.POST('/v1/auth/codes', { body: { email } });
  const response = await services.fetch(`${services.apiBaseUrl}/dev/mail?to=${email}`);
  const [code] = (await response.json()).text.match(/\d{6}/);
  await session.signIn(await readData(api.POST('/v1/auth/sessions', { body: { email, code } })));
}
