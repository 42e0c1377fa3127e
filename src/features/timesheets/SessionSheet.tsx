import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MemberTimesheet, PunchChange } from '@/api/generated';
import { correctPunchesMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import {
  createSessionSchema,
  createSessionValues,
  listChanges,
  listVoidChanges,
  type SessionDraft,
} from './sessionForm';
import { SessionTimeFields } from './SessionTimeFields';

interface SessionSheetProps {
  timesheet: MemberTimesheet;
  draft: SessionDraft;
  onClose: () => void;
}

/** Edits a work session as a whole and sends the difference, as a correction or as a request. */
export function SessionSheet({ timesheet, draft, onClose }: SessionSheetProps) {
  const { t } = useTranslation('timesheets');
  const { timezone, formatTimeRange } = useVenueFormat();
  const { memberId, canCorrect } = timesheet;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useForm({
    resolver: zodResolver(createSessionSchema(draft, timezone)),
    defaultValues: createSessionValues(draft, timezone),
  });
  const { addRecordId } = useRecordIds();
  const mutation = useApiMutation({
    ...correctPunchesMutation(),
    topics: ['timesheets', 'time_clock', 'approvals'],
    handledErrorCodes: 'all',
    successMessage: t(canCorrect ? 'editor.saved' : 'editor.sent'),
    onSuccess: onClose,
  });
  const { errors, isDirty } = form.formState;
  const { shift } = draft;
  const rosteredTime = shift && t('rostered', { time: formatTimeRange(shift.start, shift.end) });
  const isNew = draft.punches.length === 0;
  const editTitle = t(canCorrect ? 'editor.editTitle' : 'editor.requestTitle');

  function sendChanges(changes: PunchChange[]) {
    setIsConfirmingRemoval(false);
    const body = { memberId, changes, reason: form.getValues('reason') };
    if (changes.length === 0) form.setError('root', { message: t('editor.errors.unchanged') });
    else mutation.mutate({ body: addRecordId(body) });
  }

  async function requestRemoval() {
    setIsConfirmingRemoval(await form.trigger('reason', { shouldFocus: true }));
  }

  return (
    <FormSheet
      title={isNew ? t('addHours') : editTitle}
      subtitle={joinDetails(timesheet.displayName, rosteredTime)}
      isDirty={isDirty}
      onClose={onClose}
      error={errors.root?.message ?? mutation.error?.message}
      submit={{
        label: t(canCorrect ? 'editor.save' : 'editor.send'),
        isLoading: mutation.isPending,
        onPress: form.handleSubmit((values) => sendChanges(listChanges(values, draft, timezone))),
      }}
    >
      <SessionTimeFields form={form} draft={draft} />
      <FormTextField
        control={form.control}
        name="reason"
        isRequired
        label={t('editor.reason')}
        placeholder={t('editor.reasonPlaceholder')}
        hint={t(canCorrect ? 'editor.editHint' : 'editor.requestHint')}
      />
      {!isNew && (
        <Button label={t('editor.remove')} variant="danger" size="small" onPress={requestRemoval} />
      )}
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={t('editor.removeTitle')}
        message={t('editor.removeMessage')}
        confirmLabel={t('actions.remove', { ns: 'common' })}
        isDestructive
        onConfirm={() => sendChanges(listVoidChanges(draft.punches))}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </FormSheet>
  );
}
