import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../store/hooks.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';
import { dismissExpiryPrompt } from '../../store/session/session-slice.ts';
import { GuestWritesSheet } from './GuestWritesSheet.tsx';
import { RefusedWritesSheet } from './RefusedWritesSheet.tsx';

interface Props {
  /** The name of the topmost screen. */
  routeName: string;
  /** The root stack's own. `useNavigation` returns the container's, which is not ready at mount. */
  navigation: NavigationHelpers<ParamListBase>;
}

/** Raises whatever keeps the rider's writes from syncing, but never during a ride. */
export function SyncPrompts({ routeName, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRiding = useAppSelector(selectIsRiding) || routeName === 'Navigation';
  const isSuppressed = isRiding || routeName === 'SignIn';
  const isSignInDue = useAppSelector((state) => state.session.expiredAccount?.isPromptPending);

  useEffect(() => {
    if (!isSignInDue || isRiding) return;
    dispatch(dismissExpiryPrompt());
    navigation.navigate('SignIn', { reason: t('account.expiredReason') });
  }, [isSignInDue, isRiding, dispatch, navigation, t]);

  return (
    <>
      <GuestWritesSheet isSuppressed={isSuppressed} />
      <RefusedWritesSheet isSuppressed={isSuppressed} />
    </>
  );
}
