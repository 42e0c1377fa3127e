import { useTranslation } from 'react-i18next';

import type { WeekCopyReport } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useActiveVenue } from '@/store/activeVenue';

import { formatShiftTime } from '../rosterFormat';
import { useRosterLookups } from '../useRosterLookups';

interface CopyReportSheetProps {
  report: WeekCopyReport;
  /** Absent when the user has left the copied week. */
  onPublish: (() => void) | undefined;
  onClose: () => void;
}

export function CopyReportSheet({ report, onPublish, onClose }: CopyReportSheetProps) {
  const { t } = useTranslation('roster');
  const { timezone } = useActiveVenue().venue;
  const { getMemberName } = useRosterLookups();
  const conflicts = report.skipped.filter(({ reason }) => reason !== 'already_copied');
  const duplicateCount = report.skipped.length - conflicts.length;

  return (
    <BottomSheet
      title={t('copy.done', { count: report.createdCount })}
      subtitle={t('copy.skippedCount', { count: report.skipped.length })}
      onClose={onClose}
      footer={
        <>
          {onPublish && report.createdCount > 0 && (
            <Button label={t('publish.action')} onPress={onPublish} />
          )}
          <Button variant="secondary" label={t('copy.backToRoster')} onPress={onClose} />
        </>
      }
    >
      <RowGroup>
        {conflicts.map((skipped, index) => (
          <ListRow
            key={index}
            icon="alert-circle-outline"
            iconTone="warning"
            title={getMemberName(skipped.memberId)}
            subtitle={`${formatShiftTime(skipped, timezone)}\n${t(`copy.reasons.${skipped.reason}`)}`}
          />
        ))}
        {duplicateCount > 0 && (
          <ListRow
            icon="copy-outline"
            iconTone="neutral"
            title={t('shiftCount', { count: duplicateCount })}
            subtitle={t('copy.reasons.already_copied')}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
