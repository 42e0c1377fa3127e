import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useHasRole } from '@/store/activeVenue';

import { AvailabilityList } from './AvailabilityList';
import { TimeOffList } from './TimeOffList';
import { TimeOffSheet } from './TimeOffSheet';

const SEGMENTS = ['timeOff', 'availability'] as const;

export function TimeOffScreen() {
  const { t } = useTranslation('roster');
  const kind = useHasRole('manager') ? 'add' : 'request';
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('timeOff');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      title={t('menu.timeOff')}
      isScrollable={false}
      accessory={
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`${value}.segment`) }))}
          value={segment}
          onChange={setSegment}
        />
      }
      footer={
        segment === 'timeOff' && (
          <Button
            icon="add"
            label={t(`timeOff.${kind}.title`)}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      {segment === 'timeOff' ? <TimeOffList /> : <AvailabilityList />}
      {isSheetOpen && <TimeOffSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
