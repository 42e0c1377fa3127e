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
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { RequestRow } from './RequestRow';

const TABS = ['pending', 'closed'] as const;

const getKey = ({ id }: ApprovalRequestRead) => id;
const renderRequest = (request: ApprovalRequestRead) => <RequestRow request={request} />;

function PendingRequests() {
  const { t } = useTranslation('approvals');
  const query = useQuery(listPendingRequestsOptions());
  return (
    <QueryView query={query}>
      {(requests) => (
        <CardList
          sections={[
            { title: t('sections.toDecide'), items: requests.filter(({ canDecide }) => canDecide) },
            { title: t('sections.waiting'), items: requests.filter(({ canDecide }) => !canDecide) },
          ]}
          getKey={getKey}
          renderItem={renderRequest}
          onRefresh={query.refetch}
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
