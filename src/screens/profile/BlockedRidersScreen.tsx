import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/api-client.ts';
import { useUnblockRider } from '../../api/community/community-mutations.ts';
import { useBlockedRiders } from '../../api/community/community-queries.ts';
import { AuthorLine } from '../../components/community/AuthorLine.tsx';
import { QueryList } from '../../components/feedback/QueryList.tsx';
import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { StatusPanel } from '../../components/feedback/StatusPanel.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { Screen } from '../../components/ui/Screen.tsx';

export function BlockedRidersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedRiders();

  return (
    <Screen title={t('community.blocked.title')} isScrollable={false}>
      <QueryList
        query={query}
        items={query.data?.items ?? []}
        renderItem={(rider) => <BlockedRiderCard {...rider} />}
        itemHeight={78}
        empty={
          <StatusPanel
            icon="happy-outline"
            title={t('community.blocked.emptyTitle')}
            message={t('community.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedRiderCard({ id, displayName }: Schemas['BlockedRiderDto']): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useUnblockRider(id);

  return (
    <Card>
      <AuthorLine
        name={displayName}
        accessory={
          <Button
            label={t('community.blocked.unblock')}
            accessibilityLabel={t('community.blocked.unblockLabel', { name: displayName })}
            variant="secondary"
            size="compact"
            isBusy={isPending}
            onPress={() => mutate(undefined, { onError: showErrorToast })}
          />
        }
      />
    </Card>
  );
}
