import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { Avatar } from './Avatar.tsx';

interface Props {
  name: string;
  detail?: string;
  accessory?: ReactNode;
}

export function AuthorLine({ name, detail, accessory }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Avatar name={name} />
      <View style={styles.text}>
        <AppText weight="600" numberOfLines={1}>
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
