import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../api/community/community-queries.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import { describeTripMode, listRideMetrics } from '../../utils/describe-trip.ts';
import { formatDay } from '../../utils/format-time.ts';
import { RideShape } from '../trips/RideShape.tsx';
import { AppText } from '../ui/AppText.tsx';
import { ScoreRing } from '../ui/ScoreRing.tsx';
import { Tag } from '../ui/Tag.tsx';
import { AuthorLine } from './AuthorLine.tsx';

interface Props {
  post: Pick<Post, 'authorName' | 'caption' | 'ride'>;
  menu?: ReactNode;
}

/** The content of a post. The feed and the preview before sharing both show it. */
export function SharedRideView({ post: { authorName, caption, ride }, menu }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const day = formatDay(parseISO(ride.localDate), useCurrentTime());

  return (
    <View style={styles.content}>
      <AuthorLine
        name={authorName}
        detail={`${day} · ${describeTripMode(ride.mode)}`}
        accessory={menu}
      />
      {caption !== '' && <AppText>{caption}</AppText>}
      {ride.outline.length > 0 ? (
        <RideShape outline={ride.outline} size="banner" />
      ) : (
        <Tag icon="eye-off-outline" label={t('community.post.hiddenRoute')} />
      )}
      <View style={styles.metrics}>
        {listRideMetrics(ride, units).map(({ label, value }) => (
          <View key={label} accessible style={styles.metric}>
            <AppText variant="heading" maxFontSizeMultiplier={1.5}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
        {ride.safetyScore !== null && <ScoreRing score={ride.safetyScore} size={42} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  metric: { flexGrow: 1 },
});
