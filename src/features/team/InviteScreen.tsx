import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createInvitesMutation,
  listInvitesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { PermissionGate } from '@/components/PermissionGate';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { parseDecimal } from '@/lib/numbers';
import { useHasRole } from '@/store/activeVenue';

import { AddMemberSheet } from './AddMemberSheet';
import { DepartmentsField, RoleField } from './AssignmentFields';
import { InviteCodesSheet } from './InviteCodesSheet';
import { OpenInviteList } from './OpenInviteList';
import { inviteSchema } from './schemas';

function AddMemberRow() {
  const { t } = useTranslation('team');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="person-add-outline"
          title={t('add.action')}
          subtitle={t('add.description')}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && <AddMemberSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

function InviteTabs() {
  const { t } = useTranslation('team');
  const [tab, setTab] = useState<'new' | 'open'>('new');
  const openCount = useQuery(listInvitesOptions()).data?.length;
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { role: 'staff' as const, departmentIds: [], count: '1' },
  });
  const count = useController({ control: form.control, name: 'count' });
  const { addRecordId, clearRecordIds } = useRecordIds();
  const creation = useApiMutation({
    ...createInvitesMutation(),
    form,
    topics: ['team'],
    onSuccess: clearRecordIds,
  });
  const openLabel = openCount
    ? t('invite.openTabWithCount', { count: openCount })
    : t('invite.openTab');

  return (
    <Screen
      title={t('invite.title')}
      subtitle={t('invite.subtitle')}
      isScrollable={tab === 'new'}
      accessory={
        <SegmentedControl
          options={[
            { value: 'new', label: t('invite.newTab') },
            { value: 'open', label: openLabel },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        tab === 'new' && (
          <Button
            label={t('invite.submit', { count: parseDecimal(count.field.value) ?? 1 })}
            isLoading={creation.isPending}
            onPress={form.handleSubmit((body) => creation.mutate({ body: addRecordId(body) }))}
          />
        )
      }
    >
      {tab === 'open' ? (
        <OpenInviteList />
      ) : (
        <FormProvider {...form}>
          <AddMemberRow />
          <RoleField />
          <DepartmentsField />
          <Stepper
            label={t('invite.count')}
            min={1}
            value={count.field.value}
            error={count.fieldState.error?.message}
            onChangeText={count.field.onChange}
          />
        </FormProvider>
      )}
      {creation.data && <InviteCodesSheet invites={creation.data} onClose={creation.reset} />}
    </Screen>
  );
}

export function InviteScreen() {
  const { t } = useTranslation('team');
  return (
    <PermissionGate title={t('invite.title')} isAllowed={useHasRole('manager')}>
      <InviteTabs />
    </PermissionGate>
  );
}
