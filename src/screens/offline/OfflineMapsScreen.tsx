import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePacksQuery } from '../../api/packs/packs-query.ts';
import { ErrorPanel } from '../../components/feedback/ErrorPanel.tsx';
import { StaleNotice } from '../../components/feedback/StaleNotice.tsx';
import { StatusPanel } from '../../components/feedback/StatusPanel.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { useOfflineAreas } from '../../hooks/offline/useOfflineAreas.ts';
import { AreaList } from './AreaList.tsx';
import { AreaMap } from './AreaMap.tsx';
import { OfflineMapsSkeleton } from './OfflineMapsSkeleton.tsx';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('offline.title')} isScrollable={false}>
      <OfflineMapsContent />
    </Screen>
  );
}

function OfflineMapsContent(): ReactElement {
  const { t } = useTranslation();
  const { data, dataUpdatedAt, error, isPending, refetch } = usePacksQuery();
  const { areas, position } = useOfflineAreas(data);
  const [selectedId, setSelectedId] = useState<string>();
  const reloadPacks = (): void => void refetch();

  if (areas.length === 0) {
    if (isPending) return <OfflineMapsSkeleton />;
    if (error) return <ErrorPanel error={error} onRetry={reloadPacks} />;
    return (
      <StatusPanel
        icon="map-outline"
        title={t('offline.empty.title')}
        message={t('offline.empty.message')}
        action={{ label: t('offline.empty.action'), onPress: reloadPacks }}
      />
    );
  }

  const selectedArea = areas.find(({ pack }) => pack.id === selectedId) ?? areas[0];
  return (
    <>
      <AreaMap areas={areas} selectedArea={selectedArea} position={position} />
      <AreaList areas={areas} onSelect={setSelectedId}>
        {error && data && <StaleNotice updatedAt={dataUpdatedAt} onRetry={reloadPacks} />}
      </AreaList>
    </>
  );
}
