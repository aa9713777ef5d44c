import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../core/accounts/sign-in.ts';
import { AppText } from '../../components/ui/AppText.tsx';
import { FieldError } from '../../components/ui/FieldError.tsx';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { useScheme } from '../../theme/usePalette.ts';

interface Props {
  code: string;
  error?: string;
  onChange: (text: string) => void;
}

/** One cell per digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeField({ code, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t('account.code.label')}
      </AppText>
      <View style={styles.cells}>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              error !== undefined && styles.invalidCell,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
        <TextInput
          aria-label={t('account.code.label')}
          value={code}
          onChangeText={onChange}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={useScheme()}
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: 6 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  activeCell: { borderColor: palette.primary },
  invalidCell: { borderColor: palette.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
}));
