import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../../../core/routing/route.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Icon } from '../../../components/ui/Icon.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import { spacing } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.ts';
import { listRouteNotes } from '../wording/list-route-notes.ts';

interface Props {
  route: Route;
}

export function RouteNotes({ route }: Props): ReactElement[] {
  const { units } = useSettings();
  const palette = usePalette();

  return listRouteNotes(route, units).map(({ icon, message, color }) => (
    <View key={icon} style={styles.note}>
      <Icon name={icon} color={palette[color]} size={17} />
      <AppText variant="label" weight="500" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
