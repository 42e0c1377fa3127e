import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Field, type FieldProps } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { useIsMountedRef } from '@/lib/useIsMountedRef';

import { CameraOffBanner } from './CameraOffBanner';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useUpload } from './uploadStore';
import { usePhotoCapture } from './usePhotoCapture';

interface PhotoFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (photoId: string | null) => void;
}

function UploadBadge({ photoId }: { photoId: string }) {
  const { t } = useTranslation('photos');
  const upload = useUpload(photoId);
  const isPending = upload !== undefined && upload.uploadedAt === undefined;
  return isPending ? (
    <Badge tone="warning" icon="cloud-upload-outline" label={t('waitingToUpload')} />
  ) : (
    <Badge icon="checkmark" label={t('added')} />
  );
}

export function PhotoField({ value, onChange, ...fieldProps }: PhotoFieldProps) {
  const { t } = useTranslation('photos');
  const isMountedRef = useIsMountedRef();
  const { takePhoto, choosePhoto, isCameraDenied, isSaving, cameraModal } = usePhotoCapture({
    label: fieldProps.label,
    onPhoto(photoId) {
      // Once this field is removed from a list, `onChange` sets the field that took its index.
      if (isMountedRef.current) onChange(photoId);
    },
  });
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    className: 'grow',
    isLoading: isSaving,
  } as const;

  return (
    <Field {...fieldProps}>
      {isCameraDenied && !value && <CameraOffBanner />}
      {value ? (
        <View className="flex-row items-center gap-3">
          <PhotoThumbnail photoId={value} label={fieldProps.label} size={72} />
          <View className="flex-1">
            <UploadBadge photoId={value} />
          </View>

          <IconButton
            icon="trash-outline"
            label={t('removePhoto')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            {...buttonProps}
            icon="camera-outline"
            label={t('takePhoto')}
            onPress={takePhoto}
          />

          <Button
            {...buttonProps}
            icon="images-outline"
            label={t('choosePhoto')}
            onPress={choosePhoto}
          />
        </View>
      )}
      {cameraModal}
    </Field>
  );
}
