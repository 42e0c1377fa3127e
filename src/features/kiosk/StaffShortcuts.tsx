import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { splitIntoRows } from '@/lib/collections';

const SHORTCUTS = [
  { name: 'checklists', icon: 'checkbox-outline', path: '/kiosk/checklists' },
  { name: 'procedures', icon: 'book-outline', path: '/sops' },
  { name: 'logWaste', icon: 'trash-outline', path: '/waste/new' },
  { name: 'shifts', icon: 'calendar-outline', path: '/kiosk/shifts' },
  { name: 'hours', icon: 'time-outline', path: '/my-hours' },
  { name: 'timeOff', icon: 'sunny-outline', path: '/time-off' },
  { name: 'noticeboard', icon: 'megaphone-outline', path: '/noticeboard' },
  { name: 'requests', icon: 'file-tray-outline', path: '/requests' },
] as const;

/** The staff screens that a PIN opens. `KioskBoundary` must allow each path. */
export function StaffShortcuts({ columnCount }: { columnCount: number }) {
  const { t } = useTranslation('kiosk');
  return (
    <View className="gap-2 pt-2">
      {splitIntoRows(SHORTCUTS, columnCount).map((shortcuts, index) => (
        <View key={index} className="flex-row gap-2">
          {shortcuts.map(({ name, icon, path }) => (
            <ActionTile
              key={name}
              icon={icon}
              label={t(`actions.${name}`)}
              onPress={() => router.navigate(path)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
