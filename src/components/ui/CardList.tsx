import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { spacing } from '../../theme/metrics.ts';

/** A virtualised column of cards within the screen's margins. Its footer fills the free space. */
export function CardList<Item extends { id: string }>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={[styles.footer, Boolean(props.data?.length) && styles.separator]}
      {...props}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { paddingTop: spacing.md },
  footer: { flexGrow: 1 },
});
