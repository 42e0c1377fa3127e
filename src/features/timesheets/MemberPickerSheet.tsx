import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { OptionList } from '@/components/OptionList';
import { QueryView } from '@/components/QueryView';
import { useMembers } from '@/features/team/useMembers';
import type { LocalDate } from '@/lib/dates';

import { useCanOpenTimesheet } from './useCanOpenTimesheet';

function MemberOptions({ onSelect }: { onSelect: (memberId: string) => void }) {
  const canOpenTimesheet = useCanOpenTimesheet();
  return (
    <QueryView query={useMembers()}>
      {(members) => (
        <OptionList
          options={members
            .filter(canOpenTimesheet)
            .map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={null}
          onChange={onSelect}
        />
      )}
    </QueryView>
  );
}

interface MemberPickerSheetProps {
  weekStart: LocalDate;
  onClose: () => void;
}

/** Opens the week of any member, including one with no shift and no punch in it. */
export function MemberPickerSheet({ weekStart, onClose }: MemberPickerSheetProps) {
  const { t } = useTranslation('timesheets');

  function openTimesheet(memberId: string) {
    onClose();
    router.navigate(`/timesheets/${memberId}?date=${weekStart}`);
  }

  return (
    <BottomSheet title={t('chooseMember')} onClose={onClose}>
      <MemberOptions onSelect={openTimesheet} />
    </BottomSheet>
  );
}
