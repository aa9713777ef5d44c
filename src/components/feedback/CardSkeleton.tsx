import type { ReactElement } from 'react';

import { radii } from '../../theme/metrics.ts';
import { Skeleton, SkeletonBlock } from './Skeleton.tsx';

interface Props {
  heights: readonly number[];
}

/** The loading state of a column of cards. */
export function CardSkeleton({ heights }: Props): ReactElement {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius={radii.card} />
      ))}
    </Skeleton>
  );
}
