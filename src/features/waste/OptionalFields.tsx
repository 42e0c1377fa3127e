import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { PhotoField } from '@/features/photos/PhotoField';

import type { WasteFormValues, WasteValues } from './wasteSchema';

const BUTTON_PROPS = { variant: 'secondary', size: 'small', className: 'flex-1' } as const;

/** The photo and the note, each behind a button until it is asked for. */
export function OptionalFields({
  control,
}: {
  control: Control<WasteFormValues, unknown, WasteValues>;
}) {
  const { t } = useTranslation('waste');
  const { field: photoField } = useController({ control, name: 'photoId' });
  const [isPhotoShown, setIsPhotoShown] = useState(false);
  const [isNoteShown, setIsNoteShown] = useState(false);

  return (
    <>
      {isPhotoShown && (
        <PhotoField
          label={t('form.photo')}
          value={photoField.value}
          onChange={photoField.onChange}
        />
      )}
      {isNoteShown && (
        <FormTextField control={control} name="note" label={t('form.note')} multiline autoFocus />
      )}
      <View className="flex-row gap-2">
        {!isPhotoShown && (
          <Button
            {...BUTTON_PROPS}
            icon="camera-outline"
            label={t('form.addPhoto')}
            onPress={() => setIsPhotoShown(true)}
          />
        )}
        {!isNoteShown && (
          <Button
            {...BUTTON_PROPS}
            icon="create-outline"
            label={t('form.addNote')}
            onPress={() => setIsNoteShown(true)}
          />
        )}
      </View>
    </>
  );
}
