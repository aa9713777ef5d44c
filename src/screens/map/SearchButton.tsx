import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText.tsx';
import { Icon } from '../../components/ui/Icon.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows, sizes, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';

interface Props {
  onPress: () => void;
}

/** Looks like the search field that it opens. */
export function SearchButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={useStyles().field}>
      <Icon name="search" color={usePalette().textSecondary} />
      <AppText variant="heading" weight="400" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {t('map.search')}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
}));
