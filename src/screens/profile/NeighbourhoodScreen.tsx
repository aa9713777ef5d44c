import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import { useUpdateAccount } from '../../api/profile/profile-mutations.ts';
import { useNeighbourhoods } from '../../api/profile/profile-queries.ts';
import { QueryList } from '../../components/feedback/QueryList.tsx';
import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { StatusPanel } from '../../components/feedback/StatusPanel.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Tag } from '../../components/ui/Tag.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { usePositionSnapshot } from '../../hooks/location/usePositionSnapshot.ts';

export function NeighbourhoodScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentId = useCurrentUser()?.neighbourhoodId;
  const [text, setText] = useState('');
  const query = useNeighbourhoods(text, usePositionSnapshot().position);
  const { mutate } = useUpdateAccount();

  function chooseNeighbourhood(neighbourhoodId: string | null): void {
    mutate({ neighbourhoodId }, { onSuccess: () => navigation.goBack(), onError: showErrorToast });
  }

  return (
    <Screen
      title={t('profile.neighbourhood.title')}
      isScrollable={false}
      footer={
        currentId && (
          <Button
            label={t('profile.neighbourhood.leave')}
            variant="text"
            size="compact"
            onPress={() => chooseNeighbourhood(null)}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={query.data?.items ?? []}
        renderItem={({ id, name, regionName }) => (
          <ListSection>
            <ListRow
              icon="location-outline"
              title={name}
              subtitle={regionName}
              accessory={
                id === currentId && (
                  <Tag icon="checkmark" tone="primary" label={t('profile.neighbourhood.current')} />
                )
              }
              onPress={() => chooseNeighbourhood(id)}
            />
          </ListSection>
        )}
        itemHeight={64}
        header={
          <TextField
            label={t('profile.neighbourhood.search')}
            value={text}
            onChangeText={setText}
            maxLength={TEXT_LIMITS.searchQuery.max}
            autoCorrect={false}
            returnKeyType="search"
          />
        }
        empty={
          <StatusPanel
            icon="search-outline"
            title={t('profile.neighbourhood.emptyTitle')}
            message={t('profile.neighbourhood.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
