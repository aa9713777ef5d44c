import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { useBackButton } from '../../hooks/common/useBackButton.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { spacing } from '../../theme/metrics.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';
import { SheetPortal } from './SheetHost.tsx';
import { useSheetAppearance } from './useSheetAppearance.ts';

const FADE_DURATION_MS = 150;

interface Props {
  title: string;
  /** Asks the parent to stop rendering the sheet. The parent may ask the rider first. */
  onClose: () => void;
  /** Turns off closing by a swipe, which cannot be taken back. Set it while text is unsaved. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/**
 * A modal sheet as tall as its content, open for as long as it is rendered. It hides while
 * another screen covers its own, so keep state that must survive that in the parent.
 */
export function Sheet({ title, onClose, hasUnsavedInput, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  useBackButton(true, onClose);
  useAnnouncement(isFocused ? title : undefined);

  // The keyboard shortens a tall sheet, whose text field and main action come last.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  if (!isFocused) return null;
  return (
    <SheetPortal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          {...appearance}
          accessible={false}
          topInset={insets.top + spacing.lg}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          onClose={onClose}
        >
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              <AppText role="heading" variant="metric" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </SheetPortal>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
