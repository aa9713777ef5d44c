import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaderboardEntry } from '../../../api/community/community-queries.ts';
import { Avatar } from '../../../components/community/Avatar.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Card } from '../../../components/ui/Card.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import { defineStyles } from '../../../theme/define-styles.ts';
import { spacing } from '../../../theme/metrics.ts';
import { formatDistance } from '../../../utils/format-distance.ts';

const PODIUM_SIZE = 3;
/** At a higher scale, the rank and the distance leave no room for the name. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  entry: LeaderboardEntry;
  isOwn: boolean;
}

export function LeaderRow({ entry: { rank, displayName, distanceM }, isOwn }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const distance = formatDistance(distanceM, useSettings().units);
  const name = isOwn ? t('community.leaderboard.you') : displayName;
  const unrankedHint = t('community.leaderboard.unranked');

  return (
    <Card
      accessible
      aria-label={rank ? t('community.leaderboard.rank', { rank, name, distance }) : unrankedHint}
      style={[styles.row, isOwn && styles.own]}
    >
      <AppText
        variant="heading"
        color={rank && rank <= PODIUM_SIZE ? 'accent' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.rank}
      >
        {rank ?? '–'}
      </AppText>
      <Avatar name={displayName} size={36} />
      <AppText
        weight={isOwn ? '700' : '500'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      {rank ? (
        <AppText weight="700" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {distance}
        </AppText>
      ) : (
        <AppText
          variant="detail"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.hint}
        >
          {unrankedHint}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  own: { borderColor: palette.primary },
  rank: { minWidth: 22 },
  name: { flex: 1 },
  hint: { flexShrink: 1 },
}));
