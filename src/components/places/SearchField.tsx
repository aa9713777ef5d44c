import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { textStyles } from '../../theme/text-styles.ts';
import { usePalette, useScheme } from '../../theme/usePalette.ts';
import { IconButton } from '../ui/IconButton.tsx';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

export function SearchField({ placeholder, value, onChangeText, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.searchQuery.max}
        maxFontSizeMultiplier={1.5}
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('search.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: palette.text,
    fontSize: textStyles.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
