import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeed } from '../../../api/community/community-queries.ts';
import { listItems } from '../../../api/paging.ts';
import { QueryList } from '../../../components/feedback/QueryList.tsx';
import { StatusPanel } from '../../../components/feedback/StatusPanel.tsx';
import { PostCard } from './PostCard.tsx';

export function Feed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFeed();

  return (
    <QueryList
      query={query}
      items={listItems(query.data)}
      renderItem={(post) => <PostCard post={post} />}
      itemHeight={340}
      empty={
        <StatusPanel
          icon="people-outline"
          title={t('community.feed.emptyTitle')}
          message={t('community.feed.emptyMessage')}
          action={{
            label: t('community.feed.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Trips' }),
          }}
        />
      }
    />
  );
}
