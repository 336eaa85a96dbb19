import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isInaccessible } from '../../api/problem';
import { describeError } from '../../i18n/describeError';
import { recheckConnectivity } from '../../queries/core/connectivity';
import type { QueryState } from '../../queries/core/usePagedQuery';
import { EmptyState } from './EmptyState';
import { ScreenSkeleton } from './Skeleton';

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  /** Defaults to cards with the screen's padding. */
  skeleton?: ReactElement;
}

/** Renders the loading or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <ScreenSkeleton />,
}: QueryFallbackProps<unknown>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.fetchStatus === 'paused') {
    const action = { label: t('common.tryAgain'), onPress: recheckConnectivity };
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
        action={action}
      />
    );
  }
  if (query.error === null || query.fetchStatus === 'fetching') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  if (isInaccessible(query.error)) {
    const action = { label: t('common.goBack'), onPress: () => navigation.goBack() };
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title={t('common.notFound')}
        message={describeError(query.error)}
        action={action}
      />
    );
  }
  const action = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="accent"
      title={t('common.loadFailed')}
      message={describeError(query.error)}
      action={action}
    />
  );
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders cached data after a failed refetch, unless the data is no longer accessible. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.data === undefined || isInaccessible(query.error)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
