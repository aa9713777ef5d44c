import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../common/useRuntime.ts';

/**
 * Returns a function that runs `action` for a signed-in rider. A guest is asked to sign in
 * first, with `reason` as the explanation, and then returns to the action.
 */
export function useRequireSignIn(): (action: () => void, reason?: string) => void {
  const navigation = useNavigation();
  const { session } = useRuntime();

  return (action, reason) => {
    if (session.getToken()) return action();
    session.deferAction(action);
    navigation.navigate('SignIn', { reason });
  };
}
