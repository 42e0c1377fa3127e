import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSop, type SopRead, type SopWrite, updateSop } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormDropdownField, FormTextField } from '@/components/FormFields';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useDepartmentOptions } from '@/features/venues/useDepartments';

import { getFormValues, hasContentChanged, sopFormSchema, WHOLE_VENUE } from './sopForm';
import { storeSop } from './sopQueries';
import { SopStepsEditor } from './SopStepsEditor';

async function saveSop(sopId: string | undefined, body: SopWrite): Promise<SopRead> {
  const response = await (sopId
    ? updateSop({ path: { sop_id: sopId }, body })
    : createSop({ body }));
  return response.data;
}

/** Edits `sop`, or writes a new SOP when it is absent. */
export function SopEditor({ sop }: { sop?: SopRead }) {
  const { t } = useTranslation('sops');
  const departmentOptions = useDepartmentOptions(sop?.departmentId);
  const form = useForm({ resolver: zodResolver(sopFormSchema), defaultValues: getFormValues(sop) });
  const { control } = form;
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [title, steps] = useWatch({ control, name: ['title', 'steps'] });
  const isNewVersion = sop !== undefined && hasContentChanged(sop, title, steps);

  const mutation = useApiMutation({
    mutationFn: (body: SopWrite) => saveSop(sop?.id, body),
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
          onPress={form.handleSubmit((body) => mutation.mutate(body))}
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
        options={[{ value: WHOLE_VENUE, label: t('wholeVenue') }, ...departmentOptions]}
      />
      <SopStepsEditor form={form} />
      {isNewVersion && (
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
