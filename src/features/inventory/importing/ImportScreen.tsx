import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormError } from '@/components/FormFields';
import { PermissionGate } from '@/components/PermissionGate';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/components/useBackButton';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useDeviceServices } from '@/device/useDeviceServices';
import { useHasRole } from '@/store/activeVenue';

import { getDisplayName } from './getDisplayName';
import { ImportPreview } from './ImportPreview';
import { ImportSourceForm } from './ImportSourceForm';
import { type ImportSource, useImport } from './useImport';

// Android labels a CSV file with any of the first three types.
const FILE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function ImportSteps() {
  const { t } = useTranslation('inventory');
  const { files } = useDeviceServices();
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<{ source: ImportSource; result: ImportResult }>();
  const { discardDialog, leaveScreen } = useDiscardGuard(text !== '');
  const request = useImport(leaveScreen);

  function sendSource(source: ImportSource, { dryRun }: { dryRun: boolean }) {
    request.mutate({ source, dryRun }, { onSuccess: (result) => setPreview({ source, result }) });
  }

  const pickFile = useApiMutation({
    mutationFn: () => files.pickFile(FILE_TYPES),
    onSuccess: (file) => file && sendSource({ file }, { dryRun: true }),
  });

  function changeText(typedText: string) {
    if (request.isError) request.reset();
    setText(typedText);
  }

  function closePreview() {
    // An import in progress is not reset, so the first step shows its outcome.
    if (request.isError) request.reset();
    setPreview(undefined);
  }

  useBackButton(preview && closePreview);

  if (!preview) {
    const hasText = text.trim() !== '';
    const footer = (
      <>
        <FormError message={request.error?.message} />
        {hasText && (
          <Button
            label={t('import.preview')}
            isLoading={request.isPending}
            onPress={() => sendSource({ text }, { dryRun: true })}
          />
        )}
      </>
    );
    return (
      <Screen title={t('import.title')} footer={(hasText || request.isError) && footer}>
        <ImportSourceForm
          fileAction={{ onPress: () => pickFile.mutate(), isLoading: request.isPending }}
          text={text}
          onChangeText={changeText}
        />
        {discardDialog}
      </Screen>
    );
  }

  const { source, result } = preview;
  const changeCount = result.createdCount + result.updatedCount;
  const canApply = result.rowErrors.length === 0 && changeCount > 0;
  return (
    <Screen
      title={t('import.previewTitle')}
      subtitle={'file' in source ? getDisplayName(source.file) : t('import.pastedRows')}
      onBack={closePreview}
      isScrollable={false}
      footer={
        <>
          <FormError message={request.error?.message} />
          {canApply ? (
            <Button
              label={t('import.apply', { count: changeCount })}
              isLoading={request.isPending}
              onPress={() => sendSource(source, { dryRun: false })}
            />
          ) : (
            <Button variant="secondary" label={t('import.startAgain')} onPress={closePreview} />
          )}
        </>
      }
    >
      <ImportPreview preview={result} />
      {discardDialog}
    </Screen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation('inventory');
  return (
    <PermissionGate title={t('import.title')} isAllowed={useHasRole('manager')}>
      <ImportSteps />
    </PermissionGate>
  );
}
