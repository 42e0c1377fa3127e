import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { NoPermissionView } from './NoPermissionView';
import { useIsScreenPadded } from './screenContexts';
import { ListSkeleton } from './Skeleton';

interface QueryState<Data> extends Pick<UseQueryResult, 'error' | 'fetchStatus'> {
  data: Data | undefined;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Defaults to a list skeleton. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query, skeleton }: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useTranslation();
  if (query.error && 'code' in query.error && query.error.code === 'OFFLINE') {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return skeleton ?? <ListSkeleton />;
  if ('status' in query.error && query.error.status === 403) return <NoPermissionView />;
  return <ErrorView message={query.error.message} onRetry={() => query.refetch()} />;
}

/** Draws cached data whenever there is any; otherwise the loading, offline or error state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isScreenPadded = useIsScreenPadded();
  if (query.data !== undefined) return children(query.data);
  return (
    <View className={isScreenPadded ? 'gap-3' : 'gap-3 p-4'}>
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );
}
