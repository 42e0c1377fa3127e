import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type ChecklistTemplateRead,
  type ChecklistTemplateWrite,
  createChecklistTemplate,
  updateChecklistTemplate,
} from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { FormDropdownField, FormTextField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { showErrorToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useSops } from '@/features/sops/sopQueries';
import { useDepartmentOptions } from '@/features/venues/useDepartments';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ItemFields } from './ItemFields';
import { ScheduleFields } from './ScheduleFields';
import {
  mergeTemplateEdits,
  NO_SOP,
  templateSchema,
  toTemplateBody,
  toTemplateFields,
} from './templateForm';

interface TemplateEditorProps {
  /** With an id it is edited; without one it is the starting point of a new template. */
  source: Partial<ChecklistTemplateRead>;
  /** Called on Back, instead of closing the screen. */
  onStepBack?: () => void;
}

export function TemplateEditor({ source, onStepBack }: TemplateEditorProps) {
  const { t } = useTranslation('checklists');
  const { id: templateId } = source;
  const { today } = useVenueFormat();
  const departmentOptions = useDepartmentOptions(source.departmentId);
  const sopsQuery = useSops();
  const latestFields = toTemplateFields(source, today);
  const [initialFields] = useState(latestFields);
  const form = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: initialFields,
  });
  const { control, formState, handleSubmit } = form;
  const { value: isActive, onChange: setIsActive } = useController({
    control,
    name: 'active',
  }).field;
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty, onStepBack);

  const { addRecordId } = useRecordIds();
  const mutation = useApiMutation({
    mutationFn: (body: ChecklistTemplateWrite) =>
      templateId
        ? updateChecklistTemplate({ path: { template_id: templateId }, body })
        : createChecklistTemplate({ body: addRecordId(body) }),
    topics: ['checklists'],
    form,
    successMessage: t('editor.saved'),
    onSuccess: () => leaveScreen(),
  });
  const saveTemplate = handleSubmit(
    (fields) => {
      // `source` follows live updates, so a field that was not edited keeps someone else's change.
      const savedFields = templateId
        ? mergeTemplateEdits(fields, initialFields, latestFields)
        : fields;
      mutation.mutate(toTemplateBody(savedFields));
    },
    () => showErrorToast(t('editor.invalid')),
  );

  const sopOptions = (sopsQuery.data ?? [])
    .filter(({ id, archived }) => !archived || id === source.sopId)
    .map(({ id, title }) => ({ value: id, label: title }));

  return (
    <Screen
      title={t(templateId ? 'editor.title' : 'templates.new')}
      subtitle={templateId && t('editor.subtitle')}
      actions={
        templateId && (
          <IconButton
            icon="copy-outline"
            label={t('editor.duplicate')}
            onPress={() => router.replace(`/templates/new?copyOf=${templateId}`)}
          />
        )
      }
      footer={
        <Button label={t('editor.save')} isLoading={mutation.isPending} onPress={saveTemplate} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
      />
      <FormDropdownField
        control={control}
        name="departmentId"
        label={t('editor.department')}
        {...departmentOptions}
      />
      <FormDropdownField
        control={control}
        name="sopId"
        label={t('editor.sop')}
        options={[{ value: NO_SOP, label: t('editor.noSop') }, ...sopOptions]}
        optionsQuery={sopsQuery}
      />
      <SectionHeader title={t('editor.when')} />
      <ScheduleFields control={control} isNew={!templateId} />
      <SectionHeader title={t('editor.items')} />
      <ItemFields control={control} />
      {templateId && (
        <RowGroup>
          <SwitchRow
            title={t('editor.active')}
            subtitle={t('editor.activeHint')}
            value={isActive}
            onChange={setIsActive}
          />
        </RowGroup>
      )}
      {discardDialog}
    </Screen>
  );
}
