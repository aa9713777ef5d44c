import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import type { Hazard } from '../../store/hazards/hazards-slice.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { formatAge } from '../../utils/format-time.ts';
import { AppText } from '../ui/AppText.tsx';
import { HazardBadge } from './HazardBadge.tsx';

interface Props {
  hazard: Hazard;
}

export function HazardSummary({ hazard }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentTime = useCurrentTime();
  const confirmationAge = formatAge(hazard.lastConfirmedAt, currentTime);

  return (
    <>
      <View accessible style={styles.heading}>
        <HazardBadge type={hazard.type} />
        <View style={styles.text}>
          <AppText weight="600">
            {t('hazards.reported', { age: formatAge(hazard.createdAt, currentTime) })}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {hazard.confirms > 0
              ? t('hazards.detail.lastConfirmed', { age: confirmationAge })
              : t('hazards.detail.unconfirmed')}
          </AppText>
        </View>
      </View>
      {hazard.note !== null && (
        <View style={styles.note}>
          <AppText>{hazard.note}</AppText>
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  note: { padding: spacing.md, borderRadius: radii.control, backgroundColor: palette.inset },
}));
