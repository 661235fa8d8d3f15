export * from './Skeleton';
export * from './SkeletonForm';
export * from './SkeletonList';
