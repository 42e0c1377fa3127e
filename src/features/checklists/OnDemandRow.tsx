import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ChecklistTemplateRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';

/** A template that is started on demand. A tap opens a new run of it. */
export function OnDemandRow({ template }: { template: ChecklistTemplateRead }) {
  const { t } = useTranslation('checklists');
  return (
    <ListRow
      title={template.name}
      subtitle={t('itemCount', { count: template.items.length })}
      icon="add"
      trailing={<Badge label={t('today.start')} tone="primary" />}
      onPress={() => router.push(`/runs/${randomUUID()}?templateId=${template.id}`)}
    />
  );
}
