import { randomUUID } from 'expo-crypto';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistTemplateRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';

/** A template that is started on demand. A tap opens a new run of it. */
export function OnDemandRow({ template }: { template: ChecklistTemplateRead }) {
  const { t } = useTranslation('checklists');
  // Both taps of a double tap use one id, so that `router.navigate` opens one screen.
  const runIdRef = useRef<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      runIdRef.current = null;
    }, []),
  );

  function openRun() {
    runIdRef.current ??= randomUUID();
    router.navigate(`/runs/${runIdRef.current}?templateId=${template.id}`);
  }

  return (
    <ListRow
      title={template.name}
      subtitle={t('itemCount', { count: template.items.length })}
      icon="add"
      trailing={<Badge label={t('today.start')} tone="primary" />}
      onPress={openRun}
    />
  );
}
