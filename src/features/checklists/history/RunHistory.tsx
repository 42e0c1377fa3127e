import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistOutcome } from '@/api/generated';
import {
  getChecklistHistoryTotalsOptions,
  listChecklistHistoryInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { CardList } from '@/components/CardList';
import { DateRangeChips } from '@/components/DateRangeChips';
import { DropdownField } from '@/components/DropdownField';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { type RangeSelection, resolveRange } from '@/lib/dateRanges';
import { buildDaySections } from '@/lib/daySections';
import { useVenueFormat } from '@/store/useVenueFormat';

import { RunRow } from '../RunRow';
import { useTemplates } from '../useTemplates';
import { ExportButton } from './ExportButton';
import { HistoryTotals } from './HistoryTotals';
import { OutcomeChips } from './OutcomeChips';

const ALL_TEMPLATES = 'all';
const RANGE_PRESETS = ['last7Days', 'last30Days', 'lastWeek'] as const;

/** The app bar action of the history. It opens the trends of the selected template. */
export function TrendsButton() {
  const { t } = useTranslation('checklists');
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return (
    <IconButton
      icon="bar-chart-outline"
      label={t('trend.title')}
      onPress={() => router.navigate({ pathname: '/templates/trend', params: { templateId } })}
    />
  );
}

/** `?templateId=` selects the template. */
export function RunHistory() {
  const { t } = useTranslation('checklists');
  const { today, weekStartDay } = useVenueFormat();
  const templatesQuery = useTemplates();
  const templates = templatesQuery.data ?? [];
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('last7Days');
  const range = resolveRange(rangeSelection, today, weekStartDay);
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const [outcome, setOutcome] = useState<ChecklistOutcome>();

  const template = templates.find(({ id }) => id === templateId);
  const scope = { ...range, templateId: template?.id };
  const totalsQuery = useQuery({
    ...getChecklistHistoryTotalsOptions({ query: scope }),
    placeholderData: keepPreviousData,
  });
  const query = useInfiniteQuery({
    ...listChecklistHistoryInfiniteOptions({ query: { ...scope, outcome } }),
    ...CURSOR_PAGINATION,
    initialPageParam: { query: scope },
    select: listPageItems,
  });

  const header = (
    <>
      <DateRangeChips
        presets={RANGE_PRESETS}
        today={today}
        weekStartDay={weekStartDay}
        value={rangeSelection}
        onChange={setRangeSelection}
      />
      <View className="flex-row items-center gap-2">
        <DropdownField
          label={t('history.template')}
          isLabelHidden
          className="flex-1"
          options={[
            { value: ALL_TEMPLATES, label: t('history.allTemplates') },
            ...templates.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          optionsQuery={templatesQuery}
          value={template?.id ?? ALL_TEMPLATES}
          onChange={(value) => router.setParams({ templateId: value })}
        />
        <ExportButton query={scope} templateName={template?.name} />
      </View>
      {totalsQuery.data && <HistoryTotals totals={totalsQuery.data} />}
      <OutcomeChips totals={totalsQuery.data} value={outcome} onChange={setOutcome} />
    </>
  );

  return (
    <CardList
      sections={buildDaySections(query.data ?? [], ({ date }) => date, today)}
      getKey={(run) => run.id}
      renderItem={(run) => <RunRow run={run} contextDate={run.date} />}
      header={header}
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyView
              icon="time-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )}
        </QueryView>
      }
      onRefresh={() => Promise.all([query.refetch(), totalsQuery.refetch()])}
      pagedQuery={query}
    />
  );
}
