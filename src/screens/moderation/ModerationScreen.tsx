import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFlaggedItems } from '../../api/moderation/moderation-queries.ts';
import { QueryList } from '../../components/feedback/QueryList.tsx';
import { StatusPanel } from '../../components/feedback/StatusPanel.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { FlaggedItemCard } from './FlaggedItemCard.tsx';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFlaggedItems();
  const items = query.data?.items ?? [];

  return (
    <Screen title={t('moderation.title')} isScrollable={false}>
      <QueryList
        query={query}
        items={items}
        renderItem={(item) => <FlaggedItemCard item={item} />}
        itemHeight={220}
        header={
          items.length > 0 && (
            <AppText variant="detail" color="textSecondary">
              {t('moderation.hint')}
            </AppText>
          )
        }
        empty={
          <StatusPanel
            icon="shield-checkmark-outline"
            title={t('moderation.emptyTitle')}
            message={t('moderation.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
