import { useTranslation } from 'react-i18next';

import { type Download, useShareExport } from '@/api/useShareExport';
import { ListRow } from '@/components/ListRow';

interface ExportRowProps {
  title: string;
  description: string;
  download: Download;
}

export function ExportRow({ title, description, download }: ExportRowProps) {
  const { t } = useTranslation('administration');
  const { mutate: shareExport, isPending } = useShareExport();
  return (
    <ListRow
      icon="download-outline"
      title={title}
      subtitle={isPending ? t('preparing') : description}
      onPress={isPending ? undefined : () => shareExport(download)}
    />
  );
}
