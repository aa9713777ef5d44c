import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaces } from '../../hooks/places/usePlaces.ts';
import {
  SHORTCUT_KINDS,
  toNamedPlace,
  type NamedPlace,
  type ShortcutKind,
} from '../../store/places/places.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { AppText } from '../ui/AppText.tsx';
import { IconCircle } from '../ui/IconCircle.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { SAVED_PLACE_ICONS } from './place-icons.ts';

interface Props {
  onSelect: (place: NamedPlace) => void;
  /** The rider pressed a shortcut that has no place yet. */
  onSet: (kind: ShortcutKind) => void;
}

/** Home and Work, side by side. */
export function PlaceShortcuts({ onSelect, onSet }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { saved } = usePlaces();

  return (
    <View style={styles.row}>
      {SHORTCUT_KINDS.map((kind) => {
        const savedPlace = saved.find((candidate) => candidate.kind === kind);
        return (
          <Touchable
            key={kind}
            onPress={() => (savedPlace ? onSelect(toNamedPlace(savedPlace)) : onSet(kind))}
            style={styles.shortcut}
          >
            <IconCircle icon={SAVED_PLACE_ICONS[kind]} tone={savedPlace ? 'primary' : 'neutral'} />
            <View style={styles.text}>
              <AppText weight="600">{t(`search.saved.kinds.${kind}`)}</AppText>
              <AppText
                variant="detail"
                color={savedPlace ? 'textSecondary' : 'primary'}
                numberOfLines={1}
              >
                {savedPlace?.place.name ?? t('search.saved.setAddress')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  text: { flex: 1 },
}));
