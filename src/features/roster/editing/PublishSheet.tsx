import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterRange, RosterWarning, ShiftRead } from '@/api/generated';
import {
  listRosterWarningsOptions,
  publishShiftsMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatDateRange } from '@/lib/dateFormat';

import { openShiftDetail } from '../openShiftDetail';
import { groupWarnings } from './groupWarnings';
import { useDraftAudience } from './useDraftAudience';
import { WarningRow } from './WarningRow';

const PAGE_SIZE = 20;

interface PublishSheetProps {
  scope: RosterRange;
  drafts: ShiftRead[];
  onClose: () => void;
}

function WarningList({ warnings, onClose }: { warnings: RosterWarning[]; onClose: () => void }) {
  const { t } = useTranslation('roster');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const groups = groupWarnings(warnings);

  function showShift(shiftId: string) {
    onClose();
    openShiftDetail(shiftId);
  }

  if (groups.length === 0) {
    return <Banner isInline tone="success" icon="checkmark-circle" message={t('publish.clear')} />;
  }
  return (
    <>
      <SectionHeader
        title={t('publish.warningCount', { count: groups.length })}
        variant="overline"
      />
      <RowGroup>
        {groups.slice(0, visibleCount).map((group, index) => (
          <WarningRow key={index} {...group} onOpenShift={showShift} />
        ))}
      </RowGroup>
      {groups.length > visibleCount && (
        <Button
          variant="text"
          label={t('publish.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Text variant="caption">{t('publish.neverBlocks')}</Text>
    </>
  );
}

export function PublishSheet({ scope, drafts, onClose }: PublishSheetProps) {
  const { t } = useTranslation(['roster', 'common']);
  // Never cached: an earlier "nothing to check" must not appear for a changed roster.
  const warningsQuery = useQuery({ ...listRosterWarningsOptions({ query: scope }), gcTime: 0 });
  const publishShifts = useApiMutation({
    ...publishShiftsMutation(),
    topics: ['roster'],
    handledErrorCodes: 'all',
    successMessage: (shifts) => t('publish.done', { count: shifts.length }),
    onSuccess: onClose,
  });
  const title = t('publish.title', { dates: formatDateRange(scope) });
  const audience = useDraftAudience(drafts);

  // A request whose reply was lost, or another manager, has published the drafts.
  if (drafts.length === 0 && publishShifts.isError) {
    const submit = { label: t('common:actions.close'), onPress: onClose };
    return (
      <FormSheet title={title} onClose={onClose} submit={submit}>
        <Banner
          isInline
          tone="success"
          icon="checkmark-circle"
          message={t('publish.done', { count: 0 })}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={title}
      subtitle={audience}
      onClose={onClose}
      error={publishShifts.error?.message}
      submit={{
        label: t('publish.confirm', { count: drafts.length }),
        isLoading: publishShifts.isPending,
        onPress: () => publishShifts.mutate({ body: scope }),
      }}
    >
      <QueryView query={warningsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(warnings) => <WarningList warnings={warnings} onClose={onClose} />}
      </QueryView>
    </FormSheet>
  );
}
