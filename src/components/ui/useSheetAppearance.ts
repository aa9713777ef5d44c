import type { BottomSheetProps } from '@gorhom/bottom-sheet';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows } from '../../theme/metrics.ts';

type SheetAppearance = Pick<BottomSheetProps, 'backgroundStyle' | 'handleIndicatorStyle'>;

/** Returns the props that give a bottom sheet the app's surface and handle. */
export const useSheetAppearance: () => SheetAppearance = defineStyles((palette) => ({
  backgroundStyle: {
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  handleIndicatorStyle: { width: 42, height: 5, backgroundColor: palette.border },
}));
