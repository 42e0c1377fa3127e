import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ApprovalRequestRead } from '@/api/generated';
import {
  listClosedRequestsInfiniteOptions,
  listPendingRequestsOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { combineQueriesIfEmpty } from '@/api/queryState';
import { invalidateTopics } from '@/api/topics';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  type ProposedSwap,
  useProposedSwaps,
  useShiftCoverQuery,
} from '@/features/roster/useShiftCover';

import { ProposedSwapRow } from './ProposedSwapRow';
import { RequestRow } from './RequestRow';

const TABS = ['pending', 'closed'] as const;

type RequestItem = ApprovalRequestRead | ProposedSwap;

const getKey = ({ id }: RequestItem) => id;
const renderRequest = (item: RequestItem) =>
  'swapShift' in item ? <ProposedSwapRow swap={item} /> : <RequestRow request={item} />;

function PendingRequests() {
  const { t } = useTranslation('approvals');
  const query = useQuery(listPendingRequestsOptions());
  const coverQuery = useShiftCoverQuery();
  const { sentSwaps, receivedSwaps } = useProposedSwaps();
  return (
    <QueryView query={combineQueriesIfEmpty(query, coverQuery)}>
      {(requests) => (
        <CardList<RequestItem>
          sections={[
            {
              title: t('sections.toDecide'),
              items: [...receivedSwaps, ...requests.filter(({ canDecide }) => canDecide)],
            },
            { title: t('sections.waiting'), items: requests.filter(({ canDecide }) => !canDecide) },
            { title: t('sections.proposed'), items: sentSwaps },
          ]}
          getKey={getKey}
          renderItem={renderRequest}
          onRefresh={() => invalidateTopics(['approvals', 'roster'])}
          footer={<LoadFailureBanner query={coverQuery} message={t('swapsNotLoaded')} />}
          empty={
            <EmptyView
              icon="checkmark-done-outline"
              tone="success"
              title={t('pendingEmptyTitle')}
              message={t('pendingEmptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

function ClosedRequests() {
  const { t } = useTranslation('approvals');
  const query = useInfiniteQuery({
    ...listClosedRequestsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: listPageItems,
  });
  return (
    <QueryView query={query}>
      {(requests) => (
        <CardList
          sections={[{ items: requests }]}
          getKey={getKey}
          renderItem={renderRequest}
          onRefresh={query.refetch}
          pagedQuery={query}
          empty={
            <EmptyView
              icon="file-tray-outline"
              title={t('closedEmptyTitle')}
              message={t('closedEmptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function RequestsScreen() {
  const { t } = useTranslation('approvals');
  const params = useLocalSearchParams();
  const [tab, setTab] = useState(z.enum(TABS).catch('pending').parse(params.tab));
  const options = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      accessory={<SegmentedControl options={options} value={tab} onChange={setTab} />}
    >
      {tab === 'pending' ? <PendingRequests /> : <ClosedRequests />}
    </Screen>
  );
}
