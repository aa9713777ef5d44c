import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AuthorLine } from '../../../components/community/AuthorLine.tsx';
import { WriteStatus } from '../../../components/sync/WriteStatus.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Card } from '../../../components/ui/Card.tsx';
import { useCurrentTime } from '../../../hooks/common/useCurrentTime.ts';
import type { ThreadComment } from '../../../hooks/community/useCommentThread.ts';
import { spacing } from '../../../theme/metrics.ts';
import { formatAge } from '../../../utils/format-time.ts';
import { ContentMenu } from './ContentMenu.tsx';

interface Props {
  comment: ThreadComment;
}

export function CommentCard({ comment }: Props): ReactElement {
  const age = formatAge(comment.createdAt, useCurrentTime());

  return (
    <Card style={styles.card}>
      <AuthorLine
        name={comment.authorName}
        detail={age}
        accessory={!comment.write && <ContentMenu content={comment} />}
      />
      <AppText>{comment.text}</AppText>
      {comment.write && <WriteStatus write={comment.write} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
