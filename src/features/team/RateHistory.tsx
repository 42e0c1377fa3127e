import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberRateRead, TeamMemberRead } from '@/api/generated';
import {
  deleteMemberRateMutation,
  listMemberRatesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { DELETION_RECOVERIES } from '@/api/useRetryRecovery';
import { Badge } from '@/components/Badge';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { formatDate } from '@/lib/dateFormat';
import { useVenueFormat } from '@/store/useVenueFormat';

import { RateSheet } from './RateSheet';

export function RateHistory({ member, canEdit }: { member: TeamMemberRead; canEdit: boolean }) {
  const { t } = useTranslation(['team', 'common']);
  const { today, formatCurrency } = useVenueFormat();
  const query = useQuery(listMemberRatesOptions({ path: { member_id: member.id } }));
  const [isEditing, setIsEditing] = useState(false);
  const [deletedRateId, setDeletedRateId] = useState<string | null>(null);
  const deletion = useApiMutation({
    ...deleteMemberRateMutation(),
    retryRecoveries: DELETION_RECOVERIES,
    topics: ['team', 'roster', 'timesheets'],
    successMessage: t('rate.deleted'),
    onSuccess: () => setDeletedRateId(null),
  });
  const openEditor = canEdit ? () => setIsEditing(true) : undefined;

  // `rates` is latest first, and the earliest rate also covers every date before it.
  function renderRate(rate: MemberRateRead, _index: number, rates: MemberRateRead[]) {
    const startingRate = rates.at(-1);
    const currentRate = rates.find(({ effectiveDate }) => effectiveDate <= today) ?? startingRate;
    const amount = formatCurrency(rate.hourlyRate, 'unitCost');
    const date = formatDate(rate.effectiveDate, 'withYear');
    return (
      <ListRow
        key={rate.id}
        icon="cash-outline"
        iconTone={rate === currentRate ? 'success' : 'neutral'}
        title={t('rate.amount', { amount })}
        titleAccessory={rate === currentRate && <Badge label={t('rate.current')} tone="success" />}
        subtitle={rate === startingRate ? t('rate.starting') : t('rate.from', { date })}
        actions={
          canEdit && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('rate.delete', { amount })}
              onPress={() => setDeletedRateId(rate.id)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('rate.section')}
        variant="overline"
        action={
          openEditor && member.hourlyRate !== null
            ? { label: t('rate.change'), onPress: openEditor }
            : undefined
        }
      />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(rates) => (
          <RowGroup>
            {rates.map(renderRate)}
            {rates.length === 0 && (
              <ListRow
                icon="cash-outline"
                iconTone="warning"
                title={t(canEdit ? 'rate.set' : 'noRate')}
                subtitle={t('rate.missing')}
                onPress={openEditor}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {isEditing && <RateSheet member={member} onClose={() => setIsEditing(false)} />}
      {deletedRateId && (
        <ConfirmDialog
          isVisible
          title={t('rate.deleteTitle')}
          message={t('rate.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() =>
            deletion.mutate({ path: { member_id: member.id, rate_id: deletedRateId } })
          }
          onCancel={() => setDeletedRateId(null)}
        />
      )}
    </>
  );
}
