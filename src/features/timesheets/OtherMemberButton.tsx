import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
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

/** Opens the week of any member, including one with no shift and no punch in it. */
export function OtherMemberButton({ weekStart }: { weekStart: LocalDate }) {
  const { t } = useTranslation('timesheets');
  const [isChoosing, setIsChoosing] = useState(false);

  function openTimesheet(memberId: string) {
    setIsChoosing(false);
    router.navigate(`/timesheets/${memberId}?date=${weekStart}`);
  }

  return (
    <>
      <Button
        label={t('addForMember')}
        variant="text"
        icon="add"
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t('chooseMember')}
        onClose={() => setIsChoosing(false)}
      >
        <MemberOptions onSelect={openTimesheet} />
      </BottomSheet>
    </>
  );
}
