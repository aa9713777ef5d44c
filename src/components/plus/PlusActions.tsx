import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../api/describe-error.ts';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { usePlusPurchase, type PlusPurchase } from '../../hooks/plus/usePlusPurchase.ts';
import { radii, sizes } from '../../theme/metrics.ts';
import { Notice } from '../feedback/Notice.tsx';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { OutcomeNotice } from './OutcomeNotice.tsx';

export function PlusActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const purchase = usePlusPurchase();
  const { outcome, pendingAction } = purchase;
  // The action does not resume after sign-in, because that account may have Plus already.
  const startAction = user
    ? purchase.startAction
    : () => navigation.navigate('SignIn', { reason: t('plus.signInReason') });

  if (user?.plan === 'plus') {
    return (
      <>
        {outcome && <OutcomeNotice outcome={outcome} />}
        <Button label={t('actions.done')} onPress={navigation.goBack} />
      </>
    );
  }
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      <Offer {...purchase} startAction={startAction} />
      <Button
        label={t('plus.restore')}
        variant="text"
        size="compact"
        isBusy={pendingAction === 'restore'}
        isDisabled={pendingAction === 'purchase'}
        onPress={() => startAction('restore')}
      />
    </>
  );
}

function Offer({ status, pendingAction, startAction }: PlusPurchase): ReactElement {
  const { t } = useTranslation();

  if (status.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.control} borderRadius={radii.control} />
        <SkeletonBlock height={12} />
      </Skeleton>
    );
  }
  if (status.isError) {
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="warning"
        message={describeError(status.error)}
        action={{ label: t('actions.retry'), onPress: () => void status.refetch() }}
      />
    );
  }
  if (status.data.monthlyPrice === undefined) return <OutcomeNotice outcome="unavailable" />;
  return (
    <>
      <Button
        label={t('plus.subscribe', { price: status.data.monthlyPrice })}
        isBusy={pendingAction === 'purchase'}
        isDisabled={pendingAction === 'restore'}
        onPress={() => startAction('purchase')}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('plus.terms')}
      </AppText>
    </>
  );
}
