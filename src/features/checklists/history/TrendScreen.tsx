import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '@/components/DropdownField';
import { EmptyView } from '@/components/EmptyView';
import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { useTemplates } from '../useTemplates';
import { ItemTrend } from './ItemTrend';

function TrendView() {
  const { t } = useTranslation('checklists');
  const { templateId, itemId } = useLocalSearchParams<{ templateId?: string; itemId?: string }>();
  const query = useTemplates();
  const [pickedValue, setPickedValue] = useState(`${templateId}/${itemId}`);

  const options = (query.data ?? []).flatMap((template) =>
    template.items
      .filter(({ kind }) => kind === 'number')
      .map((item) => ({
        value: `${template.id}/${item.id}`,
        label: item.label,
        detail: template.name,
        templateId: template.id,
        item,
      })),
  );
  const option =
    options.find(({ value }) => value === pickedValue) ??
    options.find((candidate) => candidate.templateId === templateId) ??
    options[0];

  if (option) {
    const itemPicker = (
      <DropdownField
        label={t('trend.item')}
        isLabelHidden
        options={options}
        value={option.value}
        onChange={setPickedValue}
      />
    );
    return (
      <Screen title={t('trend.title')} isScrollable={false}>
        <ItemTrend templateId={option.templateId} item={option.item} itemPicker={itemPicker} />
      </Screen>
    );
  }

  const emptyView = (
    <EmptyView
      icon="pulse-outline"
      title={t('trend.noItemsTitle')}
      message={t('trend.noItemsMessage')}
      action={{ label: t('templates.create'), onPress: () => router.navigate('/templates/new') }}
    />
  );
  return (
    <Screen title={t('trend.title')}>
      <QueryView query={query}>{() => emptyView}</QueryView>
    </Screen>
  );
}

/** The readings of a number item. `?templateId=` and `?itemId=` choose the first one shown. */
export function TrendScreen() {
  const { t } = useTranslation('checklists');
  return (
    <PermissionGate title={t('trend.title')} isAllowed={useHasRole('manager')}>
      <TrendView />
    </PermissionGate>
  );
}
