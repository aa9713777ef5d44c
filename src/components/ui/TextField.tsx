import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { usePalette, useScheme } from '../../theme/usePalette.ts';
import { AppText } from './AppText.tsx';
import { FieldError } from './FieldError.tsx';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows the typed length beside `maxLength`. */
  hasCounter?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  hasCounter,
  style,
  ...inputProps
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // In a sheet, `value` arrives one render after the keystroke, which would reset the caret.
  const [draft, setDraft] = useState({ text: inputProps.value, source: inputProps.value });
  if (draft.source !== inputProps.value) {
    setDraft({ text: inputProps.value, source: inputProps.value });
  }
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {hasCounter && (
          <AppText variant="caption" color="textSecondary">
            {inputProps.value.length}/{inputProps.maxLength}
          </AppText>
        )}
      </View>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={2}
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        {...inputProps}
        value={draft.text}
        onChangeText={(text) => {
          setDraft({ ...draft, text });
          inputProps.onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    color: palette.text,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
}));
