import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/community/Avatar.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import type { User } from '../../store/session/session-slice.ts';
import { spacing } from '../../theme/metrics.ts';
import { NameSheet } from './NameSheet.tsx';

interface Props {
  user: User;
}

export function ProfileHeader({ user: { displayName, createdAt } }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View style={styles.header}>
      <Avatar name={displayName} size={56} />
      <View style={styles.text}>
        <AppText variant="metric">{displayName}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('profile.memberSince', { month: format(createdAt, 'MMMM yyyy') })}
        </AppText>
      </View>
      <IconButton
        icon="pencil"
        variant="inset"
        color="textSecondary"
        label={t('profile.name.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameSheet currentName={displayName} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
