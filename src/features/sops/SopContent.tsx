import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SopRead, SopStepRead } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { Text } from '@/components/Text';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';
import { useVenueFormat } from '@/store/useVenueFormat';

function StepRow({ step }: { step: SopStepRead }) {
  const { t } = useTranslation('sops');
  const label = t('step', { number: step.order });
  return (
    <View className="gap-3 p-4">
      <View accessible className="flex-row items-baseline gap-3.5">
        <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-primary-soft px-1.5">
          <Text variant="heading" color="primary" isTabular>
            {step.order}
          </Text>
        </View>
        <Text variant="reading" className="flex-1">
          {step.text}
        </Text>
      </View>
      {step.photoId && <PhotoThumbnail photoId={step.photoId} label={label} size="wide" />}
    </View>
  );
}

export function SopContent({ sop, onRefresh }: { sop: SopRead; onRefresh: () => unknown }) {
  const { t } = useTranslation('sops');
  const { formatDay, toLocalDate } = useVenueFormat();

  const header = (
    <>
      {sop.archived && <Banner isInline icon="archive-outline" message={t('reader.archived')} />}
      {sop.version < sop.currentVersion && (
        <Banner
          isInline
          icon="time-outline"
          message={t('reader.earlierVersion')}
          action={{
            label: t('reader.openCurrent'),
            onPress: () => router.navigate(`/sops/${sop.id}`),
          }}
        />
      )}
      <View className="gap-1">
        <Text role="heading" variant="title">
          {sop.title}
        </Text>
        <Text variant="caption">
          {t('reader.publishedBy', {
            name: sop.updatedByName,
            date: formatDay(toLocalDate(sop.updatedAt)),
          })}
        </Text>
      </View>
      {sop.changeNote !== '' && (
        <Banner
          isInline
          tone="primary"
          icon="create-outline"
          message={t('reader.changes', { note: sop.changeNote })}
        />
      )}
    </>
  );

  return (
    <CardList
      sections={[{ items: sop.steps }]}
      getKey={(step) => String(step.order)}
      renderItem={(step) => <StepRow step={step} />}
      header={header}
      onRefresh={onRefresh}
    />
  );
}
