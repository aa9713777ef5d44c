import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { IconButton } from '../../../components/ui/IconButton.tsx';
import { TextField } from '../../../components/ui/TextField.tsx';
import { useCommentForm } from '../../../hooks/community/useCommentForm.ts';
import { defineStyles } from '../../../theme/define-styles.ts';
import { sizes, spacing } from '../../../theme/metrics.ts';

interface Props {
  postId: string;
  /** Hides the field, unless the rider would lose typed text. */
  isPostRemoved: boolean;
}

export function CommentComposer({ postId, isPostRemoved }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, hasText, setText, submit } = useCommentForm(postId);
  if (isPostRemoved && !hasText) return null;

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t('community.comments.label')}
          value={text}
          onChangeText={setText}
          maxLength={TEXT_LIMITS.comment.max}
          hasCounter={hasText}
          multiline
          style={styles.input}
        />
      </View>
      <IconButton
        icon="arrow-up"
        label={t('community.comments.send')}
        variant="inset"
        color="onPrimary"
        size={sizes.control}
        isDisabled={!hasText}
        onPress={submit}
        style={styles.send}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.control, maxHeight: 120 },
  send: { backgroundColor: palette.primary },
}));
