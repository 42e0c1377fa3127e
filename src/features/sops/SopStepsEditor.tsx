import { Controller, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { ReorderList } from '@/components/ReorderList';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toast';
import { PhotoField } from '@/features/photos/PhotoField';

import { EMPTY_STEP, MAX_STEP_COUNT, type SopFormOutput, type SopFormValues } from './sopForm';

export function SopStepsEditor({
  form,
}: {
  form: UseFormReturn<SopFormValues, unknown, SopFormOutput>;
}) {
  const { t } = useTranslation('sops');
  const { control } = form;
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'steps' });

  function removeStep(index: number) {
    const step = form.getValues(`steps.${index}`);
    remove(index);
    if (step.text || step.photoId)
      showSuccessToast(t('editor.stepRemoved'), {
        onUndo: () => insert(index, step, { shouldFocus: false }),
      });
  }

  return (
    <>
      <SectionHeader title={t('editor.steps')} />
      <ReorderList
        items={fields}
        getKey={({ id }) => id}
        getLabel={(_step, index) => t('step', { number: index + 1 })}
        onMove={move}
        renderActions={(_step, index) => (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('editor.removeStep', { number: index + 1 })}
            isDisabled={fields.length === 1}
            onPress={() => removeStep(index)}
          />
        )}
        renderItem={(_step, index) => (
          <>
            <FormTextField
              control={control}
              name={`steps.${index}.text`}
              label={t('editor.stepText', { number: index + 1 })}
              placeholder={t('editor.stepPlaceholder')}
              isLabelHidden
              multiline
            />
            <Controller
              control={control}
              name={`steps.${index}.photoId`}
              render={({ field }) => (
                <PhotoField
                  label={t('editor.stepPhoto', { number: index + 1 })}
                  isLabelHidden
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </>
        )}
      />
      {fields.length < MAX_STEP_COUNT ? (
        <Button
          variant="soft"
          icon="add"
          label={t('editor.addStep')}
          onPress={() => append(EMPTY_STEP)}
        />
      ) : (
        <Text variant="caption">{t('editor.stepLimit', { limit: MAX_STEP_COUNT })}</Text>
      )}
    </>
  );
}
