import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormError } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { ReorderList } from '@/components/ReorderList';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toast';
import { joinDetails } from '@/lib/joinDetails';

import { describeRange } from '../descriptions';
import type { ChecklistItem } from '../itemRules';
import { ItemSheet } from './ItemSheet';
import { MAX_ITEM_COUNT, type TemplateFields } from './templateForm';

const BLANK_ITEM = {
  label: '',
  kind: 'tick',
  min: null,
  max: null,
  unit: '',
  required: true,
} as const;

export function ItemFields({ control }: { control: Control<TemplateFields> }) {
  const { t } = useTranslation('checklists');
  const { errors } = useFormState({ control, name: 'items' });
  const { append, insert, move, remove, update } = useFieldArray({ control, name: 'items' });
  // The array's own `fields` replace each item's id with a render key.
  const items = useWatch({ control, name: 'items' });
  const [openItem, setOpenItem] = useState<ChecklistItem | null>(null);
  const openIndex = items.findIndex(({ id }) => id === openItem?.id);

  function saveItem(item: ChecklistItem) {
    if (openIndex < 0) append(item);
    else update(openIndex, item);
    setOpenItem(null);
  }

  function removeItem(item: ChecklistItem, index: number) {
    remove(index);
    showSuccessToast(t('item.removed', { label: item.label }), {
      onUndo: () => insert(index, item),
    });
  }

  return (
    <>
      <ReorderList
        items={items}
        getKey={(item) => item.id}
        getLabel={(item) => item.label}
        onMove={move}
        renderItem={(item, index) => (
          <View className="-mb-2 -mr-2 -mt-2 flex-row items-center gap-1 pl-[34px]">
            <Text variant="caption" className="flex-1">
              {joinDetails(
                t(`item.kinds.${item.kind}`),
                describeRange(item),
                !item.required && t('optional'),
              )}
            </Text>
            <IconButton
              variant="plain"
              icon="create-outline"
              label={t('item.edit', { label: item.label })}
              onPress={() => setOpenItem(item)}
            />
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('item.remove', { label: item.label })}
              onPress={() => removeItem(item, index)}
            />
          </View>
        )}
      />
      <FormError message={errors.items?.message ?? errors.items?.root?.message} />
      {items.length < MAX_ITEM_COUNT && (
        <Button
          variant="soft"
          icon="add"
          label={t('editor.addItem')}
          onPress={() => setOpenItem({ id: randomUUID(), ...BLANK_ITEM })}
        />
      )}
      {openItem && (
        <ItemSheet
          item={openItem}
          isNew={openIndex < 0}
          onSave={saveItem}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}
