import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RequestRow } from '@/features/approvals/RequestRow';
import { getRunTitle } from '@/features/checklists/descriptions';
import { KIND_APPEARANCES } from '@/features/posts/postKinds';
import { openShiftDetail } from '@/features/roster/openShiftDetail';
import { formatDateRange } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatMeasure } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { AttentionEntry } from './attentionEntries';

export function AttentionRow({ entry }: { entry: AttentionEntry }) {
  const { t } = useTranslation('dashboard');
  const { formatTimeOrDateTime, formatTimePhrase } = useVenueFormat();

  switch (entry.kind) {
    case 'reading': {
      const { label, value, unit, memberName, effectiveAt, note, runId } = entry.reading;
      return (
        <ListRow
          icon="thermometer-outline"
          iconTone="danger"
          title={t('attention.reading', { label, value: formatMeasure(value, unit) })}
          subtitle={joinDetails(`${memberName}, ${formatTimeOrDateTime(effectiveAt)}`, note)}
          onPress={() => router.navigate(`/runs/${runId}`)}
        />
      );
    }
    case 'overdueRun': {
      const { id, dueAt, completedItemCount, itemCount } = entry.run;
      const progress = t('doneOfTotal', { doneCount: completedItemCount, totalCount: itemCount });
      return (
        <ListRow
          icon="alarm-outline"
          iconTone="danger"
          title={t('attention.overdue', { name: getRunTitle(entry.run) })}
          subtitle={t('attention.overdueDetail', { time: formatTimeOrDateTime(dueAt), progress })}
          onPress={() => router.navigate(`/runs/${id}`)}
        />
      );
    }
    case 'lateShift': {
      const { shiftId, displayName, roleLabel, start } = entry.shift;
      return (
        <ListRow
          icon="walk-outline"
          iconTone="warning"
          title={t('attention.late', { name: displayName })}
          subtitle={joinDetails(
            roleLabel,
            t('attention.lateDetail', { when: formatTimePhrase(start) }),
          )}
          onPress={() => openShiftDetail(shiftId)}
        />
      );
    }
    case 'request':
      return <RequestRow request={entry.request} />;
    case 'missingClockOut': {
      const { id, memberId, displayName, clockInAt, workDate } = entry.session;
      const time = formatTimeOrDateTime(clockInAt);
      return (
        <ListRow
          icon="time-outline"
          iconTone="warning"
          title={t('attention.missingClockOut', { name: displayName })}
          subtitle={t('attention.missingClockOutDetail', { time })}
          onPress={() =>
            router.navigate(`/timesheets/${memberId}?date=${workDate}&sessionId=${id}`)
          }
        />
      );
    }
    case 'timesheets': {
      const { range, readyCount } = entry.week;
      return (
        <ListRow
          icon="document-text-outline"
          title={t('attention.timesheets', { count: readyCount })}
          subtitle={t('attention.timesheetsDetail', { dates: formatDateRange(range) })}
          onPress={() => router.navigate(`/timesheets?date=${range.startDate}`)}
        />
      );
    }
    case 'fault': {
      const { id, title, authorName, createdAt } = entry.post;
      const time = formatTimeOrDateTime(createdAt);
      return (
        <ListRow
          icon={KIND_APPEARANCES.fault.icon}
          iconTone={KIND_APPEARANCES.fault.tone}
          title={title}
          subtitle={t('attention.faultDetail', { name: authorName, time })}
          onPress={() => router.navigate(`/noticeboard/${id}`)}
        />
      );
    }
  }
}
