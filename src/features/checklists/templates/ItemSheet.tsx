import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { FormNumberField, FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

import type { ChecklistItem } from '../itemRules';
import { ITEM_KINDS, itemSchema, toItemFields } from './itemForm';

const COMMON_UNITS = ['°C', '°F', 'ppm', 'pH', '%'];

interface ItemSheetProps {
  item: ChecklistItem;
  isNew: boolean;
  onSave: (item: ChecklistItem) => void;
  onClose: () => void;
}

export function ItemSheet({ item, isNew, onSave, onClose }: ItemSheetProps) {
  const { t } = useTranslation('checklists');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: toItemFields(item),
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const { value: isRequired, onChange: setIsRequired } = useController({
    control,
    name: 'required',
  }).field;
  const saveItem = handleSubmit((fields) => onSave({ id: item.id, ...fields }));

  return (
    <FormSheet
      title={t(isNew ? 'item.newTitle' : 'item.editTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      submit={{
        label: t(isNew ? 'item.add' : 'item.save'),
        onPress: saveItem,
      }}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('item.label')}
        placeholder={t(`item.placeholders.${kind}`)}
        autoFocus={isNew}
      />
      <Field label={t('item.kind')}>
        <SegmentedControl
          options={ITEM_KINDS.map((value) => ({ value, label: t(`item.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Field>
      {kind === 'number' && (
        <>
          <View className="flex-row gap-3">
            {(['min', 'max'] as const).map((name) => (
              <FormNumberField
                key={name}
                control={control}
                name={name}
                label={t(`item.${name}`)}
                className="flex-1"
                isSigned
              />
            ))}
          </View>
          <Text variant="caption">{t('item.rangeHint')}</Text>
          <FormTextField
            control={control}
            name="unit"
            label={t('item.unit')}
            autoCapitalize="none"
          />
          <ChipRow isWrapped>
            {COMMON_UNITS.map((commonUnit) => (
              <Chip
                key={commonUnit}
                label={commonUnit}
                isSelected={commonUnit === unit}
                onPress={() => setUnit(commonUnit)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <RowGroup>
        <SwitchRow
          title={t('required')}
          subtitle={t('item.requiredHint')}
          value={isRequired}
          onChange={setIsRequired}
        />
      </RowGroup>
    </FormSheet>
  );
}
