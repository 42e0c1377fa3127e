import { useTranslation } from 'react-i18next';

import { importItems, importPastedItems } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { showSuccessToast } from '@/components/toast';
import type { LocalFile } from '@/device/DeviceServices';
import { useDeviceServices } from '@/device/useDeviceServices';

const IMPORT_TIMEOUT_MS = 120_000;

export type ImportSource = { file: LocalFile } | { text: string };

interface ImportRequest {
  source: ImportSource;
  dryRun: boolean;
}

/** Previews or applies an import. The caller shows a failure. */
export function useImport(onApplied: () => void) {
  const { t } = useTranslation('inventory');
  const { files } = useDeviceServices();

  async function sendRequest({ source, dryRun }: ImportRequest) {
    const options = { query: { dryRun }, timeout: IMPORT_TIMEOUT_MS };
    if ('text' in source) return (await importPastedItems({ ...options, body: source })).data;
    const formData = await files.createFormData(source.file);
    const body = { file: new Blob() };
    return (await importItems({ ...options, body, bodySerializer: () => formData })).data;
  }

  return useApiMutation({
    mutationFn: sendRequest,
    topics: ['inventory'],
    handledErrorCodes: 'all',
    onSuccess({ isApplied, createdCount, updatedCount }) {
      if (!isApplied) return;
      // A retry after a lost reply finds every row already imported.
      const hasChanges = createdCount + updatedCount > 0;
      showSuccessToast(
        hasChanges ? t('import.done', { createdCount, updatedCount }) : t('import.upToDate'),
      );
      onApplied();
    },
  });
}
