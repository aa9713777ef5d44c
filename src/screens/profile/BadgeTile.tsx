import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Badge } from '../../api/profile/profile-queries.ts';
import { BadgeArt } from '../../components/progress/BadgeArt.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { ProgressBar } from '../../components/ui/ProgressBar.tsx';
import { Sheet } from '../../components/ui/Sheet.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import { describeBadgeStatus } from './describe-badge-status.ts';

const LARGE_FONT_SCALE = 1.3;

interface Props {
  badge: Badge;
}

/** A badge in the grid. It opens a sheet that says how the badge is earned. */
export function BadgeTile({ badge }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const width = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? '50%' : '33.3%';
  const title = t(`profile.badges.${badge.code}.title`);
  const status = describeBadgeStatus(badge, useSettings().units);
  const fraction = badge.progress / badge.target;

  return (
    <>
      <Touchable
        aria-label={`${title}, ${status}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { width }]}
      >
        <BadgeArt badge={badge} size={64} />
        <AppText variant="label" color={badge.earnedAt ? 'text' : 'textSecondary'} isCentered>
          {title}
        </AppText>
        {!badge.earnedAt && (
          <View aria-hidden style={styles.progress}>
            <ProgressBar label={title} fraction={fraction} height={5} />
          </View>
        )}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.details}>
            <BadgeArt badge={badge} size={128} />
            <AppText variant="heading" isCentered>
              {t(`profile.badges.${badge.code}.${badge.earnedAt ? 'praise' : 'goal'}`)}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {status}
            </AppText>
          </View>
          {!badge.earnedAt && <ProgressBar label={title} fraction={fraction} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs },
  progress: { width: 56 },
  details: { alignItems: 'center', gap: spacing.sm },
});
