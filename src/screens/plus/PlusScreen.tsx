import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlusActions } from '../../components/plus/PlusActions.tsx';
import { ShadeIllustration } from '../../components/plus/ShadeIllustration.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { ListRow } from '../../components/ui/ListRow.tsx';
import { ListSection } from '../../components/ui/ListSection.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { Tag } from '../../components/ui/Tag.tsx';
import { useCoolAccess } from '../../hooks/plus/useCoolAccess.ts';
import { spacing } from '../../theme/metrics.ts';

const BENEFITS = [
  { key: 'shade', icon: 'leaf' },
  { key: 'detour', icon: 'git-branch' },
  { key: 'offline', icon: 'cloud-offline' },
] as const;

/** The upgrade prompt, and the plan's status for a rider who has it. */
export function PlusScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPlus, isAllowed, badge } = useCoolAccess();
  const freeRiderState = isAllowed ? 'freePeriod' : 'locked';
  const state = hasPlus ? 'active' : freeRiderState;

  return (
    <Screen title={t('plus.title')} footer={<PlusActions />}>
      <ShadeIllustration />
      <View style={styles.introduction}>
        {badge !== undefined && <Tag tone="warning" label={badge} />}
        <AppText role="heading" variant="title">
          {t(hasPlus ? 'plus.activeHeadline' : 'plus.headline')}
        </AppText>
        <AppText color="textSecondary">{t(`plus.${state}Message`)}</AppText>
      </View>
      <ListSection footer={t('plus.alwaysFree')}>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`plus.benefits.${key}.title`)}
            subtitle={t(`plus.benefits.${key}.detail`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
