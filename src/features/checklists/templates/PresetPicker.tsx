import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ChecklistPreset } from '@/api/generated';
import { listChecklistPresetsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { getChecklistIcon } from '../descriptions';

const PRESET_ICONS: Record<string, IconName> = {
  kitchen_opening: 'sunny-outline',
  kitchen_closing: 'moon-outline',
  cooking_and_holding: 'flame-outline',
  delivery: 'cube-outline',
  bar_opening: 'wine-outline',
  room_turnover: 'bed-outline',
  weekly_safety: 'shield-checkmark-outline',
};

/** Calls `onPick` with a ready-made template, or with no fields for a blank one. */
export function PresetPicker({ onPick }: { onPick: (preset: Partial<ChecklistPreset>) => void }) {
  const { t } = useTranslation('checklists');
  const query = useQuery(listChecklistPresetsOptions());

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('presets.blank')}
          subtitle={t('presets.blankHint')}
          icon="create-outline"
          onPress={() => onPick({})}
        />
      </RowGroup>
      <SectionHeader title={t('presets.title')} variant="overline" />
      <QueryView query={query}>
        {(presets) => (
          <RowGroup>
            {presets.map((preset) => (
              <ListRow
                key={preset.key}
                title={preset.name}
                subtitle={preset.description}
                icon={PRESET_ICONS[preset.key] ?? getChecklistIcon(preset.items)}
                onPress={() => onPick(preset)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
