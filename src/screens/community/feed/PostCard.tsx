import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Post } from '../../../api/community/community-queries.ts';
import { SharedRideView } from '../../../components/community/SharedRideView.tsx';
import { Card } from '../../../components/ui/Card.tsx';
import { spacing } from '../../../theme/metrics.ts';
import { ContentMenu } from './ContentMenu.tsx';
import { PostActions } from './PostActions.tsx';

interface Props {
  post: Post;
}

export function PostCard({ post }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <SharedRideView post={post} menu={<ContentMenu content={post} />} />
      <PostActions post={post} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.md } });
