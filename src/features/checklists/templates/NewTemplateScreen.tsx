import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistPreset } from '@/api/generated';
import { EmptyView } from '@/components/EmptyView';
import { PermissionGate } from '@/components/PermissionGate';
import { Screen } from '@/components/Screen';
import { useDepartments } from '@/features/venues/useDepartments';
import { useHasRole } from '@/store/activeVenue';

import { useTemplates } from '../useTemplates';
import { PresetPicker } from './PresetPicker';
import { TemplateEditor } from './TemplateEditor';

function NewTemplateSteps() {
  const { t } = useTranslation('checklists');
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const { data: departments } = useDepartments();
  const original = useTemplates().data?.find(({ id }) => id === copyOf);
  const [preset, setPreset] = useState<Partial<ChecklistPreset>>();

  if (original) {
    const name = t('editor.copyName', { name: original.name });
    return <TemplateEditor source={{ ...original, id: undefined, name, active: true }} />;
  }
  if (preset) {
    const departmentId = departments?.length === 1 ? departments[0]?.id : undefined;
    return (
      <TemplateEditor
        source={{ ...preset, departmentId }}
        onStepBack={() => setPreset(undefined)}
      />
    );
  }

  const content =
    departments?.length === 0 ? (
      <EmptyView
        icon="albums-outline"
        title={t('presets.noDepartmentsTitle')}
        message={t('presets.noDepartmentsMessage')}
        action={{
          label: t('presets.addDepartments'),
          onPress: () => router.navigate('/departments'),
        }}
      />
    ) : (
      <PresetPicker onPick={setPreset} />
    );
  return <Screen title={t('templates.new')}>{content}</Screen>;
}

/** Starts from a blank or ready-made template, or from a copy of the template `?copyOf=`. */
export function NewTemplateScreen() {
  const { t } = useTranslation('checklists');
  return (
    <PermissionGate title={t('templates.new')} isAllowed={useHasRole('manager')}>
      <NewTemplateSteps />
    </PermissionGate>
  );
}
