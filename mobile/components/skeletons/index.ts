export { CardsSkeleton, DetailSkeleton, FormSkeleton, GridSkeleton, RowsSkeleton } from './shapes';
export { Skeleton, type Bone } from './Skeleton';
