import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBackButton } from '../../hooks/common/useBackButton.ts';
import { usePositionSnapshot } from '../../hooks/location/usePositionSnapshot.ts';
import { SheetPortal } from '../ui/SheetHost.tsx';
import { PlaceSearchPanel, type PlaceSearchProps } from './PlaceSearchPanel.tsx';

/** A place search over the whole window, open for as long as it is rendered. */
export function PlaceSearch(props: PlaceSearchProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { position } = usePositionSnapshot();
  useBackButton(true, props.onClose);

  if (!isFocused) return null;
  return (
    <SheetPortal>
      <PlaceSearchPanel {...props} riderPosition={position} />
    </SheetPortal>
  );
}
