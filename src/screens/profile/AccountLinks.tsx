import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgress } from '../../api/profile/profile-queries.ts';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import type { User } from '../../store/session/session-slice.ts';

interface Props {
  user: User;
}

export function AccountLinks({ user }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: progress } = useProgress();

  return (
    <ListSection title={t('tabs.Community')}>
      <ListRow
        icon="location-outline"
        title={t('profile.neighbourhood.title')}
        subtitle={progress && (progress.neighbourhoodName ?? t('profile.neighbourhood.none'))}
        onPress={() => navigation.navigate('Neighbourhood')}
      />
      <ListRow
        icon="ban-outline"
        title={t('community.blocked.title')}
        onPress={() => navigation.navigate('BlockedRiders')}
      />
      {user.role === 'moderator' && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('moderation.title')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </ListSection>
  );
}
