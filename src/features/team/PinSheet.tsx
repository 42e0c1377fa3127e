import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type TeamMemberRead, updateMember, updateOwnPin } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormSheet } from '@/components/FormSheet';
import { showSuccessToast } from '@/components/toast';
import { useActiveVenue } from '@/store/activeVenue';

import { PinField } from './PinField';
import { pinChangeSchema } from './schemas';

export function PinSheet({ member, onClose }: { member: TeamMemberRead; onClose: () => void }) {
  const { t } = useTranslation('team');
  const isOwnPin = useActiveVenue().member.id === member.id;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useForm({ resolver: zodResolver(pinChangeSchema), defaultValues: { pin: '' } });
  const update = useApiMutation({
    async mutationFn(body: { pin: string | null }) {
      if (isOwnPin) await updateOwnPin({ body });
      else await updateMember({ path: { member_id: member.id }, body });
    },
    topics: ['team', 'venues'],
    onSuccess(_, { pin }) {
      showSuccessToast(t(pin ? 'pin.saved' : 'pin.removed'));
      onClose();
    },
  });

  function removePin() {
    setIsConfirmingRemoval(false);
    update.mutate({ pin: null });
  }

  return (
    <FormSheet
      title={t('fields.pin')}
      subtitle={member.displayName}
      onClose={onClose}
      submit={{
        label: t('pin.save'),
        isLoading: update.isPending,
        onPress: form.handleSubmit((body) => update.mutate(body)),
      }}
    >
      <FormProvider {...form}>
        <PinField label={t('pin.newPin')} autoFocus />
      </FormProvider>
      {member.hasPin && (
        <Button
          label={t('pin.remove')}
          variant="danger"
          size="small"
          isDisabled={update.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={t('pin.removeTitle')}
        message={t('pin.removeMessage')}
        confirmLabel={t('pin.remove')}
        isDestructive
        onConfirm={removePin}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </FormSheet>
  );
}
