import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText.tsx';
import { Icon } from '../components/ui/Icon.tsx';
import { Touchable } from '../components/ui/Touchable.tsx';
import { defineStyles } from '../theme/define-styles.ts';
import { sizes, spacing } from '../theme/metrics.ts';
import { usePalette } from '../theme/usePalette.ts';

const TAB_ICONS = { Map: 'map', Trips: 'bicycle', Community: 'people', Profile: 'person' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const icon = TAB_ICONS[name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={palette[color]} size={24} />
            <AppText variant="caption" weight="600" color={color} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
