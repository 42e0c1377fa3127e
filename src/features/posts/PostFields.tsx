import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PostKind } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { FormDropdownField, FormTextField } from '@/components/FormFields';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { PhotoField } from '@/features/photos/PhotoField';
import { useDepartments } from '@/features/venues/useDepartments';
import { useActiveVenue } from '@/store/activeVenue';

import { listAllowedDepartments, type PostFormValues, WHOLE_VENUE } from './postForm';

export function PostFields({
  control,
  kind,
}: {
  control: Control<PostFormValues>;
  kind: PostKind;
}) {
  const { t } = useTranslation('posts');
  const activeVenue = useActiveVenue();
  const { data: departments = [], isSuccess } = useDepartments();
  const audienceOptions = [
    ...(kind === 'handover' ? [] : [{ value: WHOLE_VENUE, label: t('everyone') }]),
    ...listAllowedDepartments(activeVenue, kind, departments).map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  ];

  return (
    <>
      {isSuccess && audienceOptions.length === 0 && (
        <Banner isInline message={t('form.noDepartment')} />
      )}
      {kind !== 'handover' && (
        <FormTextField
          control={control}
          name="title"
          label={t(`form.${kind}.title`)}
          placeholder={t(`form.${kind}.titlePlaceholder`)}
        />
      )}
      <FormTextField control={control} name="body" label={t(`form.${kind}.body`)} multiline />
      <FormDropdownField
        control={control}
        name="departmentId"
        label={t('form.audience')}
        hint={t(`form.${kind}.hint`)}
        options={audienceOptions}
      />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => (
          <PhotoField label={t('photo')} value={field.value} onChange={field.onChange} />
        )}
      />
      {kind === 'announcement' && (
        <RowGroup>
          <Controller
            control={control}
            name="isPinned"
            render={({ field }) => (
              <SwitchRow
                title={t('form.pin')}
                subtitle={t('form.pinHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
    </>
  );
}
