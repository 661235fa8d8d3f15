export * from './Skeleton';
export * from './SkeletonList';
