import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PoiState } from '../../api/pois/usePois.ts';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { radii, shadows } from '../../theme/metrics.ts';
import { Notice } from '../feedback/Notice.tsx';
import { StaleNotice } from '../feedback/StaleNotice.tsx';
import type { IconName } from '../ui/Icon.tsx';
import { Tag } from '../ui/Tag.tsx';

interface Props {
  pois: PoiState;
  hasMarkers: boolean;
}

/** Explains a map that shows no POIs, or POIs that are not live. */
export function PoiStatus({ pois, hasMarkers }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status, updatedAt, refresh } = pois;

  if (status === 'failed') {
    return hasMarkers && updatedAt !== undefined ? (
      <StaleNotice updatedAt={updatedAt} onRetry={refresh} />
    ) : (
      <Notice
        icon="cloud-offline-outline"
        tone="warning"
        message={t('pois.status.unavailable')}
        action={{ label: t('actions.retry'), onPress: refresh }}
      />
    );
  }
  if (status === 'offlinePack' && hasMarkers) {
    return <FloatingTag icon="cloud-offline-outline" label={t('pois.status.offlinePack')} />;
  }
  if (status === 'idle' || hasMarkers) return null;
  return (
    <FloatingTag
      icon="search"
      label={t(status === 'loading' ? 'pois.status.loading' : 'pois.status.empty')}
    />
  );
}

function FloatingTag(tag: { icon: IconName; label: string }): ReactElement {
  useAnnouncement(tag.label);

  return (
    <View style={styles.floatingTag}>
      <Tag {...tag} />
    </View>
  );
}

const styles = StyleSheet.create({
  floatingTag: { alignSelf: 'center', borderRadius: radii.full, boxShadow: shadows.low },
});
