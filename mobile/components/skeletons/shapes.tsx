import { radii } from '@theme/tokens';
import type { ReactElement } from 'react';
import { Skeleton, type Bone } from './Skeleton';

const repeat = (count: number, one: (index: number) => Bone[]): Bone[] =>
  Array.from({ length: count }, (_, index) => one(index)).flat();

const lines = (x: number, y: number, width: number): Bone[] => [
  [x, y, width, 14],
  [x, y + 24, width * 0.7, 12],
  [x, y + 46, width * 0.4, 14],
];

/** Rows of text, each beside a square picture if `picture` gives its size. */
export function RowsSkeleton({ count = 5, picture = 0 }: { count?: number; picture?: number }): ReactElement {
  const step = Math.max(picture, 64) + 24;
  const indent = picture && picture + 12;
  return (
    <Skeleton
      bones={(width) =>
        repeat(count, (row) => [
          [0, row * step, picture, picture, radii.tile],
          ...lines(indent, row * step + 4, width - indent),
        ])
      }
    />
  );
}

/** Cards of the given heights, one under another. */
export function CardsSkeleton({ heights = [160, 96, 96] }: { heights?: number[] }): ReactElement {
  const top = (index: number): number =>
    heights.slice(0, index).reduce((sum, height) => sum + height + 16, 0);
  return (
    <Skeleton bones={(width) => heights.map((height, index) => [0, top(index), width, height, radii.card])} />
  );
}

/** Pictures with captions, two to a row. */
export function GridSkeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const cell = (width: number, index: number): Bone[] => {
    const side = (width - 12) / 2;
    const [x, y] = [(index % 2) * (side + 12), Math.floor(index / 2) * (side + 92)];
    return [[x, y, side, side, radii.tile], ...lines(x, y + side + 10, side)];
  };
  return <Skeleton bones={(width) => repeat(rows * 2, (index) => cell(width, index))} />;
}

/** A large picture over lines of text. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton
      bones={(width) => [
        [0, 0, width, width, radii.tile],
        ...repeat(2, (block) => lines(0, width + 20 + block * 92, width)),
      ]}
    />
  );
}

export function FormSkeleton({ fields = 4 }: { fields?: number }): ReactElement {
  return (
    <Skeleton
      bones={(width) =>
        repeat(fields, (field) => [
          [4, field * 98, 96, 14],
          [0, field * 98 + 26, width, 52, radii.pill],
        ])
      }
    />
  );
}
