import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_WRITE, VOTE_WRITE } from '../../api/hazards/hazard-writes.ts';
import { useQueuedWrites } from '../../hooks/sync/useQueuedWrites.ts';
import { spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { Button } from '../ui/Button.tsx';
import { Sheet } from '../ui/Sheet.tsx';

interface Props {
  isSuppressed: boolean;
}

/** Offers sign-in, once, to a guest who reported or voted during a ride. */
export function GuestWritesSheet({ isSuppressed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writes = [...useQueuedWrites(REPORT_WRITE), ...useQueuedWrites(VOTE_WRITE)];
  const guestWrites = writes.filter(({ ownerId }) => ownerId === undefined);
  const [seenWrites, setSeenWrites] = useState(guestWrites);
  const closeSheet = (): void => setSeenWrites(guestWrites);

  function openSignIn(): void {
    closeSheet();
    navigation.navigate('SignIn');
  }

  if (isSuppressed || guestWrites.every((write) => seenWrites.includes(write))) return null;
  return (
    <Sheet title={t('account.guestWrites.title')} onClose={closeSheet}>
      <AppText color="textSecondary">{t('account.guestWrites.message')}</AppText>
      <View style={styles.actions}>
        <Button label={t('actions.signIn')} onPress={openSignIn} />
        <Button label={t('actions.notNow')} variant="neutral" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
