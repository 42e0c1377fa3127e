import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ExportGrouping, exportTimesheets } from '@/api/generated';
import { getCsvFormat, useShareExport } from '@/api/useShareExport';
import { DateRangeChips } from '@/components/DateRangeChips';
import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { formatDateRange } from '@/lib/dateFormat';
import { type RangeSelection, resolveRange } from '@/lib/dateRanges';
import type { DateRange } from '@/lib/dates';
import { useVenueFormat } from '@/store/useVenueFormat';

const GROUPINGS: ExportGrouping[] = ['work_session', 'member'];

interface ExportSheetProps {
  initialRange: DateRange;
  onClose: () => void;
}

export function ExportSheet({ initialRange, onClose }: ExportSheetProps) {
  const { t } = useTranslation('timesheets');
  const { today, weekStartDay } = useVenueFormat();
  const shareExport = useShareExport();
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>(initialRange);
  const range = resolveRange(rangeSelection, today, weekStartDay);
  const [groupBy, setGroupBy] = useState<ExportGrouping>('work_session');
  const [csvFormat, setCsvFormat] = useState(getCsvFormat);

  function shareCsv() {
    const query = { ...range, groupBy, csvFormat };
    shareExport.mutate((options) => exportTimesheets({ ...options, query }), {
      onSuccess: onClose,
    });
  }

  return (
    <FormSheet
      title={t('export.title')}
      subtitle={formatDateRange(range)}
      // A download changes nothing and can take minutes, so the sheet stays closable.
      isSaving={false}
      onClose={onClose}
      submit={{
        label: t('export.share'),
        icon: 'share-outline',
        isLoading: shareExport.isPending,
        onPress: shareCsv,
      }}
    >
      <Field label={t('ranges.label', { ns: 'common' })}>
        <DateRangeChips
          presets={['lastWeek', 'thisWeek', 'lastMonth']}
          today={today}
          weekStartDay={weekStartDay}
          value={rangeSelection}
          onChange={setRangeSelection}
          isWrapped
        />
      </Field>
      <Field label={t('export.rows')}>
        <SegmentedControl
          options={GROUPINGS.map((value) => ({ value, label: t(`export.groupings.${value}`) }))}
          value={groupBy}
          onChange={setGroupBy}
        />
      </Field>
      <RowGroup>
        <SwitchRow
          title={t('export.semicolons')}
          subtitle={t('export.semicolonsHint')}
          value={csvFormat === 'semicolon'}
          onChange={(usesSemicolons) => setCsvFormat(usesSemicolons ? 'semicolon' : 'comma')}
        />
      </RowGroup>
    </FormSheet>
  );
}
