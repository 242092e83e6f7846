import type { ReactNode } from 'react';
import { Grid } from '../../../components/Grid';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';

export function OverviewSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Grid>
        {Array.from({ length: 4 }, (_, index) => (
          <SkeletonBlock key={index} height={72} />
        ))}
      </Grid>
      <SkeletonBlock height={178} />
      <SkeletonBlock height={240} />
    </Skeleton>
  );
}
