import { radii } from '@theme/tokens';
import type { ReactElement } from 'react';
import { type Bone, Skeleton } from '@/components/skeletons';

function bones(width: number): Bone[] {
  const tile = (width - 12) / 2;
  const tiles = [304, 408].flatMap((y) => [0, tile + 12].map((x): Bone => [x, y, tile, 92, radii.tile]));
  return [[0, 0, width, 244, radii.card], [0, 270, 120, 20], ...tiles];
}

export const HomeSkeleton = (): ReactElement => <Skeleton bones={bones} />;
