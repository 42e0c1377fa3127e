import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalRequestRead } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormError } from '@/components/FormFields';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { TextLink } from '@/components/TextLink';
import { ClaimOvertimeNotice } from '@/features/roster/detail/ClaimOvertimeNotice';
import { TEXT_LIMITS } from '@/lib/fieldSchemas';
import { preventLineBreaks } from '@/lib/lineBreaks';
import { useVenueFormat } from '@/store/useVenueFormat';

import { REQUEST_KINDS } from './requestKinds';
import { ReviewBadge } from './ReviewBadge';

interface RequestSheetProps {
  request: ApprovalRequestRead;
  hasTimesheetLink: boolean;
  onClose: () => void;
}

function DecisionDetails({ request }: { request: ApprovalRequestRead }) {
  const { t } = useTranslation('approvals');
  const { formatDateTime } = useVenueFormat();
  const { decidedAt, decidedByName } = request;
  return (
    <View className="gap-1.5">
      <ReviewBadge status={request.status} />
      {request.decisionNote ? <Text>{request.decisionNote}</Text> : null}
      <Text variant="caption">
        {decidedAt
          ? t('byline', { name: decidedByName, time: formatDateTime(decidedAt) })
          : t('waitingMessage')}
      </Text>
    </View>
  );
}

export function RequestSheet({ request, hasTimesheetLink, onClose }: RequestSheetProps) {
  const { t } = useTranslation('approvals');
  const { formatDateTime } = useVenueFormat();
  const [note, setNote] = useState('');
  const hasNote = note.trim() !== '';
  const { sendDecision, topics } = REQUEST_KINDS[request.kind];
  const isClaim = request.kind === 'shift_claim' || request.kind === 'shift_swap';
  const mutation = useApiMutation({
    mutationFn: (isApproved: boolean) =>
      sendDecision({ path: { request_id: request.id }, body: { isApproved, note } }),
    topics: ['approvals', ...topics],
    handledErrorCodes: 'all',
    successMessage: ({ data }) => t(data.status === 'approved' ? 'approvedToast' : 'declinedToast'),
    onSuccess: onClose,
  });

  function openTimesheet() {
    // A sheet that stays open is hidden until this screen has the focus again, and keeps `note`.
    if (!hasNote) onClose();
    router.navigate(`/timesheets/${request.memberId}?date=${request.workDate}`);
  }

  const decisionButtons = (
    <View className="flex-row gap-2">
      {[false, true].map((isApproved) => (
        <Button
          key={String(isApproved)}
          className="flex-1"
          label={t(isApproved ? 'approve' : 'decline')}
          variant={isApproved ? 'primary' : 'secondary'}
          isLoading={mutation.isPending && mutation.variables === isApproved}
          isDisabled={mutation.isPending && mutation.variables !== isApproved}
          onPress={() => mutation.mutate(isApproved)}
        />
      ))}
    </View>
  );

  return (
    <BottomSheet
      title={t(`kinds.${request.kind}`)}
      subtitle={t('byline', { name: request.memberName, time: formatDateTime(request.createdAt) })}
      isDirty={hasNote}
      isSaving={mutation.isPending}
      footer={request.canDecide && decisionButtons}
      onClose={onClose}
    >
      <FormError message={mutation.error?.message} />
      <Card contentClassName="items-start gap-1.5 p-4">
        <Text variant="label">{preventLineBreaks(request.summary)}</Text>
        {request.note ? <Text color="textMuted">{request.note}</Text> : null}
        {hasTimesheetLink && request.workDate !== null && (
          <TextLink label={t('openTimesheet')} onPress={openTimesheet} />
        )}
      </Card>
      {request.canDecide && isClaim && <ClaimOvertimeNotice request={request} />}
      {request.canDecide ? (
        <TextField
          label={t('noteLabel')}
          hint={t(`outcomes.${request.kind}`)}
          maxLength={TEXT_LIMITS.note}
          value={note}
          onChangeText={setNote}
        />
      ) : (
        <DecisionDetails request={request} />
      )}
    </BottomSheet>
  );
}
