import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createItemMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { PermissionGate } from '@/components/PermissionGate';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useHasRole } from '@/store/activeVenue';

import { ItemFields } from './ItemFields';
import { getItemFormValues, itemSchema, type ItemValues } from './itemSchema';

function NewItemForm() {
  const { t } = useTranslation('inventory');
  const form = useForm({ resolver: zodResolver(itemSchema), defaultValues: getItemFormValues() });
  const { discardDialog, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const { addRecordId, clearRecordIds } = useRecordIds();
  const create = useApiMutation({
    ...createItemMutation(),
    form,
    topics: ['inventory'],
    successMessage: ({ name }) => t('form.added', { name }),
    onSuccess: clearRecordIds,
  });

  function startNextItem({ area, supplier }: ItemValues) {
    form.reset({ ...getItemFormValues(), area, supplier }, { keepFieldsRef: true });
    form.setFocus('name');
  }

  function saveItem(onSaved: (values: ItemValues) => void) {
    void form.handleSubmit((body) =>
      create.mutate({ body: addRecordId(body) }, { onSuccess: () => onSaved(body) }),
    )();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('form.saveAndAdd')}
        isDisabled={create.isPending}
        onPress={() => saveItem(startNextItem)}
        className="grow"
      />
      <Button
        label={t('form.save')}
        isLoading={create.isPending}
        onPress={() => saveItem(() => leaveScreen())}
        className="grow"
      />
    </View>
  );

  return (
    <Screen title={t('form.newTitle')} footer={footer}>
      <ItemFields control={form.control} />
      {discardDialog}
    </Screen>
  );
}

export function NewItemScreen() {
  const { t } = useTranslation('inventory');
  return (
    <PermissionGate title={t('form.newTitle')} isAllowed={useHasRole('manager')}>
      <NewItemForm />
    </PermissionGate>
  );
}
