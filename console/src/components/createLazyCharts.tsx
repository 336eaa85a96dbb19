import { Skeleton } from '@mui/material';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Notice } from './Notice';
import { ReloadButton } from './ReloadButton';

function ChartsUnavailable(): ReactElement {
  return <Notice action={<ReloadButton />}>The charts could not be loaded.</Notice>;
}

/** The chart library is a separate download. If it fails, or an upgrade has replaced it, the rest of the page still works. */
export function createLazyCharts<Props extends object>(
  importCharts: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Charts = lazy<ComponentType<Props>>(() =>
    importCharts().catch(() => ({ default: ChartsUnavailable })),
  );

  return function LazyCharts(props: Props): ReactElement {
    return (
      <Suspense fallback={<Skeleton variant="rounded" height={340} />}>
        <Charts {...props} />
      </Suspense>
    );
  };
}
