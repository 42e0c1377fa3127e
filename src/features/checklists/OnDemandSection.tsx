import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ChecklistTemplateRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

export function OnDemandSection({ templates }: { templates: ChecklistTemplateRead[] }) {
  const { t } = useTranslation('checklists');
  if (templates.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('today.onDemand')} variant="overline" />
      <RowGroup>
        {templates.map(({ id, name, items }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('itemCount', { count: items.length })}
            icon="add"
            trailing={<Badge label={t('today.start')} tone="primary" />}
            onPress={() => router.push(`/runs/${randomUUID()}?templateId=${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
