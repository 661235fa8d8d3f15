export * from './Skeleton';
export * from './SkeletonForm';
export * from './SkeletonGroup';
export * from './SkeletonList';
export * from './SkeletonStatRow';
