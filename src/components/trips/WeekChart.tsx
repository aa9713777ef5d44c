import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayTotal } from '../../api/trips/trip.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { AppText } from '../ui/AppText.tsx';

const BAR_HEIGHT = 52;

interface Props {
  days: readonly DayTotal[];
  /** YYYY-MM-DD. */
  today: string;
}

/** A bar for the distance of each day. */
export function WeekChart({ days, today }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const styles = useStyles();
  const maxDistanceM = Math.max(...days.map(({ distanceM }) => distanceM), 1);
  const descriptions = days.map(({ date, distanceM }) =>
    t('trips.week.day', {
      day: format(parseISO(date), 'EEEE'),
      distance: formatDistance(distanceM, units),
    }),
  );

  return (
    <View accessible role="img" aria-label={descriptions.join(', ')} style={styles.chart}>
      {days.map(({ date, distanceM }) => (
        <View key={date} style={styles.day}>
          <View style={styles.track}>
            <View
              style={[styles.bar, { height: Math.ceil((BAR_HEIGHT * distanceM) / maxDistanceM) }]}
            />
          </View>
          <AppText
            variant="caption"
            weight={date === today ? '700' : '400'}
            color={date === today ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {format(parseISO(date), 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: '60%',
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 5,
    backgroundColor: palette.inset,
    overflow: 'hidden',
  },
  bar: { borderRadius: 5, backgroundColor: palette.primary },
}));
