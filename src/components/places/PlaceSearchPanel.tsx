import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useAppDispatch } from '../../store/hooks.ts';
import { addRecentPlace, savePlace } from '../../store/places/places-slice.ts';
import type { NamedPlace, ShortcutKind } from '../../store/places/places.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { PlaceResults } from './PlaceResults.tsx';
import { PlaceSuggestions } from './PlaceSuggestions.tsx';
import { SearchField } from './SearchField.tsx';

const FADE_DURATION_MS = 120;

export interface PlaceSearchProps {
  placeholder: string;
  /** Among equal matches, the one nearest to this position comes first. */
  near?: LatLng;
  /** Hides the saved places, while the rider looks for a place to save. */
  isSaving?: boolean;
  onSelect: (place: NamedPlace) => void;
  /** Adds "Your location" to the suggestions. */
  onSelectCurrentLocation?: () => void;
  onClose: () => void;
}

interface Props extends PlaceSearchProps {
  riderPosition?: LatLng;
}

export function PlaceSearchPanel({
  near,
  riderPosition,
  onSelect,
  onClose,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  // Set while the rider looks for the address of an empty Home or Work shortcut.
  const [pendingShortcut, setPendingShortcut] = useState<ShortcutKind>();
  const query = text.trim();
  const placeholder = pendingShortcut
    ? t(`search.saved.prompts.${pendingShortcut}`)
    : props.placeholder;

  function selectFoundPlace(place: NamedPlace): void {
    if (pendingShortcut) {
      dispatch(savePlace({ kind: pendingShortcut, place }));
      setPendingShortcut(undefined);
      setText('');
    } else {
      if (!props.isSaving) dispatch(addRecentPlace(place));
      onSelect(place);
    }
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={t('search.title')}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <SearchField
          key={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          onBack={pendingShortcut ? () => setPendingShortcut(undefined) : onClose}
        />
        {query ? (
          <PlaceResults
            query={query}
            near={near ?? riderPosition}
            riderPosition={riderPosition}
            onSelect={selectFoundPlace}
          />
        ) : (
          <PlaceSuggestions
            isSaving={props.isSaving || pendingShortcut !== undefined}
            onSelectCurrentLocation={riderPosition && props.onSelectCurrentLocation}
            onSelectSaved={onSelect}
            onSelectRecent={selectFoundPlace}
            onSetShortcut={setPendingShortcut}
          />
        )}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: palette.background },
  content: { flex: 1 },
}));
