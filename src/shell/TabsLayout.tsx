import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { TabBarHeightContext } from '@/components/screenContexts';
import { typography } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'roster', labelKey: 'tabs.roster', icon: 'calendar' },
  { routeName: 'checklists', labelKey: 'tabs.checklists', icon: 'checkbox' },
  { routeName: 'stock', labelKey: 'tabs.stock', icon: 'cube' },
  { routeName: 'more', labelKey: 'tabs.more', icon: 'grid' },
] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <TabBarHeightContext value={height}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarStyle: {
            height,
            paddingTop: 2,
            elevation: 0,
            backgroundColor: colors.surface,
            borderTopWidth: 1,
            borderColor: colors.border,
          },
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            ...typography.micro,
            fontWeight: 'normal',
            marginHorizontal: -4,
            maxWidth: 96,
          },
          tabBarAllowFontScaling: false,
        }}
      >
        {TABS.map(({ routeName, labelKey, icon }) => (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{
              title: t(labelKey),
              tabBarAccessibilityLabel: t(labelKey),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'primary' : 'textMuted'}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
