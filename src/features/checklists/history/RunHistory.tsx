import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistOutcome } from '@/api/generated';
import {
  getChecklistHistoryTotalsOptions,
  listChecklistHistoryInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DateRangeChips } from '@/components/DateRangeChips';
import { DropdownField } from '@/components/DropdownField';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { resolveRangePreset } from '@/lib/dateRanges';
import { buildDaySections } from '@/lib/daySections';
import { useVenueFormat } from '@/store/useVenueFormat';

import { RunRow } from '../RunRow';
import { useTemplates } from '../useTemplates';
import { ExportButton } from './ExportButton';
import { HistoryTotals } from './HistoryTotals';

const ALL_TEMPLATES = 'all';
const RANGE_PRESETS = ['last7Days', 'last30Days', 'lastWeek'] as const;
const OUTCOMES = [undefined, 'flagged', 'not_done', 'late', 'done'] as const;

export function RunHistory() {
  const { t } = useTranslation('checklists');
  const { today, weekStartDay } = useVenueFormat();
  const { data: templates = [] } = useTemplates();
  const [range, setRange] = useState(() => resolveRangePreset('last7Days', today, weekStartDay));
  const [templateOption, setTemplateOption] = useState(ALL_TEMPLATES);
  const [outcome, setOutcome] = useState<ChecklistOutcome>();

  const template = templates.find(({ id }) => id === templateOption);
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
        value={range}
        onChange={setRange}
      />
      <DropdownField
        label={t('history.template')}
        isLabelHidden
        options={[
          { value: ALL_TEMPLATES, label: t('history.allTemplates') },
          ...templates.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={templateOption}
        onChange={setTemplateOption}
      />
      {totalsQuery.data && <HistoryTotals totals={totalsQuery.data} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          size="small"
          icon="pulse-outline"
          label={t('trend.title')}
          className="flex-1"
          onPress={() => router.push(`/templates/trend?templateId=${templateOption}`)}
        />
        <ExportButton query={scope} templateName={template?.name} />
      </View>
      <ChipRow>
        {OUTCOMES.map((value) => (
          <Chip
            key={value ?? 'all'}
            label={value ? t(`history.outcomes.${value}`) : t('all')}
            isSelected={value === outcome}
            onPress={() => setOutcome(value)}
          />
        ))}
      </ChipRow>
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
