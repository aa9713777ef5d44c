import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { PALETTES } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { ListRow, type ListRowProps } from './ListRow.tsx';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const palette = usePalette();

  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // Switch does not translate `aria-label` for the native control.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.borderStrong, true: palette.primary }}
          thumbColor={PALETTES.light.surface}
        />
      }
    />
  );
}
