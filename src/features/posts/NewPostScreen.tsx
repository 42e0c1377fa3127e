import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DepartmentRead, PostKind } from '@/api/generated';
import { createPostMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useIsAddingPhoto } from '@/features/photos/usePhotoCapture';
import { useDepartments } from '@/features/venues/useDepartments';
import { useActiveVenue } from '@/store/activeVenue';

import { PostFields } from './PostFields';
import {
  buildPostBody,
  getDefaultAudience,
  listAllowedKinds,
  postFormSchema,
  type PostFormValues,
} from './postForm';

function PostEditor({ departments }: { departments: DepartmentRead[] }) {
  const { t } = useTranslation('posts');
  const params = useLocalSearchParams<{ kind?: string }>();
  const activeVenue = useActiveVenue();
  const allowedKinds = listAllowedKinds(activeVenue);
  const initialKind = allowedKinds.find((option) => option === params.kind) ?? allowedKinds[0];

  const form = useForm<PostFormValues>({
    resolver: zodResolver(postFormSchema),
    defaultValues: {
      kind: initialKind,
      departmentId: getDefaultAudience(activeVenue, initialKind, departments),
      title: '',
      body: '',
      photoId: null,
      isPinned: false,
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { title, body, photoId } = form.formState.dirtyFields;
  const { discardDialog, leaveScreen } = useDiscardGuard(Boolean(title || body || photoId));

  const isAddingPhoto = useIsAddingPhoto();
  const { addRecordId } = useRecordIds();
  const createPost = useApiMutation({
    ...createPostMutation(),
    topics: ['posts'],
    form,
    successMessage: t(`form.${kind}.success`),
    onSuccess: () => leaveScreen(),
  });
  const submitForm = form.handleSubmit((values) =>
    createPost.mutate({ body: addRecordId(buildPostBody(values)) }),
  );

  function selectKind(nextKind: PostKind) {
    form.setValue('kind', nextKind);
    form.setValue('departmentId', getDefaultAudience(activeVenue, nextKind, departments));
    form.clearErrors();
  }

  return (
    <Screen
      title={t(`form.${kind}.screenTitle`)}
      accessory={
        <ChipRow>
          {allowedKinds.map((option) => (
            <Chip
              key={option}
              label={t(`kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => option !== kind && selectKind(option)}
            />
          ))}
        </ChipRow>
      }
      footer={
        <Button
          label={t(`form.${kind}.submit`)}
          isLoading={createPost.isPending}
          isDisabled={isAddingPhoto}
          onPress={submitForm}
        />
      }
    >
      <PostFields control={form.control} kind={kind} />
      {discardDialog}
    </Screen>
  );
}

/** Waits for the departments, because the form's default audience depends on them. */
export function NewPostScreen() {
  const { t } = useTranslation('posts');
  const query = useDepartments({ includeArchived: true });

  if (query.data) return <PostEditor departments={query.data} />;
  return (
    <Screen title={t('newPost')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
