import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalRequestRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { preventLineBreaks } from '@/lib/lineBreaks';
import { useActiveVenue } from '@/store/activeVenue';

import { REQUEST_KINDS } from './requestKinds';
import { RequestSheet } from './RequestSheet';
import { ReviewBadge } from './ReviewBadge';

interface RequestRowProps {
  request: ApprovalRequestRead;
  /** Omits the member's name and the link, for a row within that member's timesheet. */
  isInTimesheet?: boolean;
}

export function RequestRow({ request, isInTimesheet = false }: RequestRowProps) {
  const { t } = useTranslation('approvals');
  const { member } = useActiveVenue();
  // An id, so that a recycled list row never shows its open sheet for another request.
  const [openRequestId, setOpenRequestId] = useState<string | null>(null);
  const kind = t(`kinds.${request.kind}`);
  const isNameShown = !isInTimesheet && request.memberId !== member.id;

  return (
    <>
      <ListRow
        title={isNameShown ? t('rowTitle', { kind, name: request.memberName }) : kind}
        subtitle={preventLineBreaks(request.summary)}
        icon={REQUEST_KINDS[request.kind].icon}
        iconTone={request.status === 'pending' ? 'primary' : 'neutral'}
        onPress={() => setOpenRequestId(request.id)}
      >
        {!request.canDecide && <ReviewBadge status={request.status} />}
      </ListRow>
      {openRequestId === request.id && (
        <RequestSheet
          request={request}
          hasTimesheetLink={!isInTimesheet}
          onClose={() => setOpenRequestId(null)}
        />
      )}
    </>
  );
}
