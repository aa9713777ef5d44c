import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../theme/metrics.ts';
import type { Tone } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { IconCircle } from './IconCircle.tsx';
import { Touchable } from './Touchable.tsx';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** The current value, shown at the end of the row. */
  value?: string;
  /** Replaces the chevron of a row that can be pressed. */
  accessory?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  accessory,
  onPress,
  style,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const chevron = onPress && (
    <Icon name="chevron-forward" color={palette.textSecondary} size={18} />
  );
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText weight="500" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory === undefined ? chevron : accessory}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
