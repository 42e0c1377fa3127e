import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/api/ApiError';
import type { QueryState } from '@/api/queryState';

import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { NoPermissionView } from './NoPermissionView';
import { useIsScreenPadded } from './screenContexts';
import { ListSkeleton } from './Skeleton';

const FORBIDDEN_STATUS = 403;
const NOT_FOUND_STATUS = 404;

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Defaults to a list skeleton. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query, skeleton }: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useTranslation();
  if (!query.error || query.fetchStatus === 'fetching') return skeleton ?? <ListSkeleton />;

  const { code, status, message } = toApiError(query.error);
  if (code === 'OFFLINE') {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (status === FORBIDDEN_STATUS) return <NoPermissionView />;
  if (status === NOT_FOUND_STATUS) {
    return (
      <EmptyView
        icon="search-outline"
        tone="neutral"
        title={t('states.notFoundTitle')}
        message={message}
      />
    );
  }
  return <ErrorView message={message} onRetry={() => query.refetch()} />;
}

function isWithdrawn(error: Error | null): boolean {
  const status = error && toApiError(error).status;
  return status === FORBIDDEN_STATUS || status === NOT_FOUND_STATUS;
}

/** Draws cached data unless the server has withdrawn it; otherwise the loading or failure state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const isScreenPadded = useIsScreenPadded();
  if (query.data !== undefined && !isWithdrawn(query.error)) return children(query.data);
  return (
    <View className={isScreenPadded ? 'gap-3' : 'gap-3 p-4'}>
      <QueryFallback query={query} skeleton={skeleton} />
    </View>
  );
}
