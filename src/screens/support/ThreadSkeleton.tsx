import { Skeleton, SkeletonGroup } from '../../components';

export function ThreadSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="mb-3 h-5 w-2/3" />
      <Skeleton className="h-16 w-3/4 self-end" />
      <Skeleton className="h-3 w-16 self-end" />
      <Skeleton className="h-20 w-3/4" />
      <Skeleton className="h-3 w-32" />
      <Skeleton className="h-11 w-1/2 self-end" />
      <Skeleton className="h-3 w-16 self-end" />
    </SkeletonGroup>
  );
}
