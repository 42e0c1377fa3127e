import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSop, type SopRead, type SopWrite, updateSop } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { FormDropdownField, FormTextField } from '@/components/FormFields';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useIsAddingPhoto } from '@/features/photos/usePhotoCapture';
import { useDepartmentOptions } from '@/features/venues/useDepartments';
import { pickChangedValues } from '@/lib/pickChangedValues';

import { getFormValues, hasContentChanged, sopFormSchema, toSopBody, WHOLE_VENUE } from './sopForm';
import { storeSop } from './sopQueries';
import { SopStepsEditor } from './SopStepsEditor';

/** Edits `sop`, or writes a new SOP when it is absent. */
export function SopEditor({ sop }: { sop?: SopRead }) {
  const { t } = useTranslation('sops');
  const { options, optionsQuery } = useDepartmentOptions(sop?.departmentId);
  const [initialSop] = useState(sop);
  const form = useForm({ resolver: zodResolver(sopFormSchema), defaultValues: getFormValues(sop) });
  const { control } = form;
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [title, steps] = useWatch({ control, name: ['title', 'steps'] });
  const isNewVersion = initialSop !== undefined && hasContentChanged(initialSop, title, steps);

  const isAddingPhoto = useIsAddingPhoto();
  const { addRecordId } = useRecordIds();
  const mutation = useApiMutation({
    async mutationFn(body: SopWrite) {
      const response = await (sop
        ? updateSop({ path: { sop_id: sop.id }, body })
        : createSop({ body: addRecordId(body) }));
      return response.data;
    },
    topics: ['sops'],
    form,
    successMessage: ({ version }) =>
      sop && !isNewVersion ? t('editor.saved') : t('editor.published', { version }),
    onSuccess(savedSop) {
      storeSop(savedSop);
      const path = `/sops/${savedSop.id}`;
      leaveScreen(() => (sop ? router.dismissTo(path) : router.replace(path)));
    },
  });

  // `sop` follows live updates, so a field that was not edited keeps someone else's change.
  const submitForm = form.handleSubmit((body) =>
    mutation.mutate(
      sop && initialSop
        ? { ...toSopBody(sop), ...pickChangedValues(body, toSopBody(initialSop)) }
        : body,
    ),
  );

  function getSubmitLabel(): string {
    if (!sop) return t('editor.publish');
    return isNewVersion
      ? t('editor.publishVersion', { version: sop.version + 1 })
      : t('editor.saveChanges');
  }

  return (
    <Screen
      title={t(sop ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={t('stepCount', { count: steps.length })}
      footer={
        <Button
          label={getSubmitLabel()}
          isLoading={mutation.isPending}
          isDisabled={isAddingPhoto}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
      />
      <FormDropdownField
        control={control}
        name="departmentId"
        label={t('editor.department')}
        options={[{ value: WHOLE_VENUE, label: t('wholeVenue') }, ...options]}
        optionsQuery={optionsQuery}
      />
      <SopStepsEditor form={form} />
      {(isNewVersion || form.formState.errors.changeNote) && (
        <FormTextField
          control={control}
          name="changeNote"
          label={t('editor.changeNote')}
          hint={t('editor.changeNoteHint')}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
