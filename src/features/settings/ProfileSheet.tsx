import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { NAME_INPUT_PROPS } from '@/features/auth/inputProps';
import { displayNameSchema } from '@/features/auth/schemas';
import { updateUser } from '@/store/session';

const profileSchema = z.object({ displayName: displayNameSchema });

interface ProfileSheetProps {
  displayName: string;
  onClose: () => void;
}

export function ProfileSheet({ displayName, onClose }: ProfileSheetProps) {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  const update = useApiMutation({
    ...updateProfileMutation(),
    form,
    topics: ['team', 'venues'],
    successMessage: t('profile.saved'),
    onSuccess(user) {
      updateUser(user);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('profile.edit')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('common:actions.save'),
        isLoading: update.isPending,
        onPress: form.handleSubmit((body) => update.mutate({ body })),
      }}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="displayName"
        label={t('auth:fields.name')}
        hint={t('profile.nameHint')}
      />
    </FormSheet>
  );
}
