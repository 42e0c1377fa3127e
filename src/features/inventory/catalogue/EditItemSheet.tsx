import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ItemDetail } from '@/api/generated';
import { updateItemMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { pickDirtyValues } from '@/lib/pickDirtyValues';

import { ItemFields } from './ItemFields';
import { getItemFormValues, itemSchema } from './itemSchema';
import { useSetArchived } from './useSetArchived';

interface EditItemSheetProps {
  item: ItemDetail;
  onClose: () => void;
}

export function EditItemSheet({ item, onClose }: EditItemSheetProps) {
  const { t } = useTranslation('inventory');
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: getItemFormValues(item),
  });
  const setArchived = useSetArchived();
  const update = useApiMutation({
    ...updateItemMutation(),
    form,
    topics: ['inventory', 'waste'],
    successMessage: ({ name }) => t('form.saved', { name }),
    onSuccess: onClose,
  });
  const { isDirty, dirtyFields } = form.formState;
  const submitForm = form.handleSubmit((values) =>
    update.mutate({ path: { item_id: item.id }, body: pickDirtyValues(values, dirtyFields) }),
  );
  const archiveItem = form.handleSubmit((values) =>
    setArchived.mutate(
      { ...pickDirtyValues(values, dirtyFields), id: item.id, archived: true },
      { onSuccess: onClose },
    ),
  );

  return (
    <FormSheet
      title={t('form.editTitle')}
      isDirty={isDirty}
      onClose={onClose}
      submit={{
        label: t('form.save'),
        isLoading: update.isPending,
        onPress: submitForm,
      }}
    >
      <ItemFields control={form.control} item={item} />
      {!item.archived && (
        <>
          <Button
            variant="secondary"
            size="small"
            icon="archive-outline"
            label={t('archive.archive')}
            isLoading={setArchived.isPending}
            onPress={archiveItem}
          />
          <Text variant="caption">{t('archive.hint')}</Text>
        </>
      )}
    </FormSheet>
  );
}
