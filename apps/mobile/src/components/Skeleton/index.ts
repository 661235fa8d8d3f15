export * from './Skeleton';
export * from './SkeletonForm';
export * from './SkeletonGroup';
export * from './SkeletonList';
