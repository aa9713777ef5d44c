import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/api-errors.ts';
import { useComments, usePost } from '../../../api/community/community-queries.ts';
import { SignInPanel } from '../../../components/account/SignInPanel.tsx';
import { QueryList } from '../../../components/feedback/QueryList.tsx';
import { StatusPanel } from '../../../components/feedback/StatusPanel.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Screen } from '../../../components/ui/Screen.tsx';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser.ts';
import { useCommentThread } from '../../../hooks/community/useCommentThread.ts';
import type { User } from '../../../store/session/session-slice.ts';
import { CommentCard } from './CommentCard.tsx';
import { CommentComposer } from './CommentComposer.tsx';
import { PostHeader } from './PostHeader.tsx';

export function CommentsScreen({ route }: StaticScreenProps<{ postId: string }>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { postId } = route.params;
  const { error } = useComments(postId, Boolean(user));
  const isPostRemoved = hasErrorCode(error, 'POST_NOT_FOUND');

  return (
    <Screen
      title={t('community.comments.title')}
      isScrollable={!user}
      footer={<CommentComposer postId={postId} isPostRemoved={isPostRemoved} />}
    >
      {user && isPostRemoved && <RemovedPost />}
      {user && !isPostRemoved && <CommentThread postId={postId} user={user} />}
      {!user && (
        <SignInPanel
          icon="people-outline"
          title={t('community.feed.signedOutTitle')}
          message={t('community.feed.signedOutMessage')}
        />
      )}
    </Screen>
  );
}

function RemovedPost(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StatusPanel
      icon="eye-off-outline"
      tone="neutral"
      title={t('community.post.removedTitle')}
      message={t('errors.POST_NOT_FOUND')}
      action={{ label: t('community.post.removedAction'), onPress: navigation.goBack }}
    />
  );
}

function CommentThread({ postId, user }: { postId: string; user: User }): ReactElement {
  const { t } = useTranslation();
  const { data: post } = usePost(postId);
  const { query, comments } = useCommentThread(postId, user);

  return (
    <QueryList
      query={query}
      items={comments}
      renderItem={(comment) => <CommentCard comment={comment} />}
      itemHeight={96}
      header={post && <PostHeader post={post} />}
      empty={
        <AppText color="textSecondary" isCentered>
          {t('community.comments.empty')}
        </AppText>
      }
    />
  );
}
