import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';

export interface TitleBarProps {
  title?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Controls at the end of the bar. */
  actions?: ReactNode;
}

export function TitleBar({ title, isTab, actions }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.bar, isTab && styles.tabBar]}>
      {!isTab && (
        <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigation.goBack} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant={isTab ? 'display' : 'metric'} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  tabBar: { minHeight: 64, paddingLeft: spacing.lg, paddingTop: spacing.sm },
  title: { flex: 1 },
});
