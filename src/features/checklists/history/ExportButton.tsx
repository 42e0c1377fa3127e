import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportInspectionCsv, exportInspectionPdf } from '@/api/generated';
import { getCsvFormat, useShareExport } from '@/api/useShareExport';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { formatDateRange } from '@/lib/dateFormat';
import type { DateRange } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';

interface ExportButtonProps {
  query: DateRange & { templateId?: string };
  templateName: string | undefined;
}

/** Shares the inspection record of the dates and the template in `query`. */
export function ExportButton({ query, templateName }: ExportButtonProps) {
  const { t } = useTranslation('checklists');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: shareExport, isPending } = useShareExport();
  const csvQuery = { ...query, csvFormat: getCsvFormat() };

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="share-outline"
        label={t('export.button')}
        isLoading={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('export.title')}
        subtitle={joinDetails(formatDateRange(query), templateName ?? t('history.allTemplates'))}
        actions={[
          {
            icon: 'document-text-outline',
            label: t('export.pdf'),
            description: t('export.pdfHint'),
            onPress: () => shareExport((options) => exportInspectionPdf({ ...options, query })),
          },
          {
            icon: 'grid-outline',
            label: t('export.csv'),
            description: t('export.csvHint'),
            onPress: () =>
              shareExport((options) => exportInspectionCsv({ ...options, query: csvQuery })),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
