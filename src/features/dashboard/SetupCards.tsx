import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { EmptyView } from '@/components/EmptyView';
import { HeroCard } from '@/components/HeroCard';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

const SETUP_STEPS = [
  { flag: 'hasDepartments', icon: 'albums-outline', path: '/departments' },
  { flag: 'hasTeam', icon: 'people-outline', path: '/team/invite' },
  { flag: 'hasItems', icon: 'cube-outline', path: '/stock' },
  { flag: 'hasChecklists', icon: 'checkbox-outline', path: '/templates/new' },
] as const;

/** The steps that open a new venue. It draws nothing once all are done. */
function SetupSteps({ setup }: { setup: SetupProgress }) {
  const { t } = useTranslation('dashboard');
  const doneCount = SETUP_STEPS.filter(({ flag }) => setup[flag]).length;
  if (doneCount === SETUP_STEPS.length) return null;

  return (
    <>
      <HeroCard
        overline={t('setup.progress', { doneCount, totalCount: SETUP_STEPS.length })}
        title={t('setup.title')}
        titleVariant="title"
        subtitle={t('setup.subtitle')}
      />
      <RowGroup>
        {SETUP_STEPS.map(({ flag, icon, path }) => (
          <ListRow
            key={flag}
            icon={setup[flag] ? 'checkmark' : icon}
            iconTone={setup[flag] ? 'success' : 'primary'}
            title={t(`setup.${flag}.title`)}
            subtitle={t(`setup.${flag}.subtitle`)}
            trailing={setup[flag] && <Badge tone="success" label={t('setup.done')} />}
            onPress={() => router.navigate(path)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function NoShiftsCard() {
  const { t } = useTranslation('dashboard');

  return (
    <EmptyView
      icon="calendar-outline"
      title={t('noShifts.title')}
      message={t('noShifts.message')}
      action={{ label: t('noShifts.action'), onPress: () => router.navigate('/roster') }}
    />
  );
}

/** What a new venue has left to do: the set-up steps, then its first roster. */
export function SetupCards({ setup }: { setup: SetupProgress }) {
  return (
    <>
      <SetupSteps setup={setup} />
      {!setup.hasShifts && <NoShiftsCard />}
    </>
  );
}
