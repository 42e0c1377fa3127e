import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useEffect, useImperativeHandle, useState } from 'react';

import type { CameraService } from '@/device/DeviceServices';
import { signIn } from '@/store/session';
import { createSession, getMemberByRole } from '@dev/fakeApi/state';
import { doublePressButton, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { PhotoField } from './PhotoField';

function PhotoForm() {
  const [photoId, setPhotoId] = useState<string | null>(null);
  return <PhotoField label="Top shelf" value={photoId} onChange={setPhotoId} />;
}

const renderPhotoForm = () => renderApp({ role: 'staff', component: PhotoForm });

function renderWithPreview(Preview: CameraService['Preview']) {
  return renderApp({
    component: PhotoForm,
    arrange: ({ device }) => Object.assign(device.camera, { Preview }),
  });
}

it('stores and uploads a photo from the camera', async () => {
  const { api, device } = await renderPhotoForm();

  await pressControl('Take photo');
  await pressControl('Capture');

  const [upload] = api.getRequests('uploadPhoto');
  expect(device.photos.savePhoto).toHaveBeenCalledWith(
    upload?.path.photo_id,
    'file:///cache/camera.jpg',
  );
});

it('keeps the camera over the form until the photo is stored', async () => {
  const { device } = await renderPhotoForm();
  device.photos.savePhoto.mockReturnValue(new Promise(() => undefined));
  await pressControl('Take photo');

  await pressControl('Capture');

  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
});

it.each([
  { path: '/noticeboard/new?kind=fault', openLabels: [], submitLabel: 'Report fault' },
  { path: '/waste/new', openLabels: ['Add photo'], submitLabel: 'Save waste' },
  { path: '/sops/new', openLabels: [], submitLabel: 'Publish' },
])('disables submitting $path until a chosen photo is stored', async (form) => {
  const { device } = await renderApp({ path: form.path });
  device.photos.savePhoto.mockReturnValue(new Promise(() => undefined));
  for (const label of form.openLabels) await pressControl(label);

  await pressControl('Choose photo');

  expect(screen.getByRole('button', { name: form.submitLabel })).toBeDisabled();
});

it('opens one picker for a double tap', async () => {
  const { device } = await renderPhotoForm();

  await doublePressButton('Choose photo');

  expect(device.photos.pickPhoto).toHaveBeenCalledTimes(1);
});

it('requests the camera permission once for a double tap', async () => {
  const { device } = await renderPhotoForm();

  await doublePressButton('Take photo');

  expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('captures one photo for a double tap', async () => {
  const takePhoto = jest.fn(async () => 'file:///cache/camera.jpg');
  await renderWithPreview(function Preview({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(onReady, [onReady]);
    return null;
  });
  await pressControl('Take photo');

  await doublePressButton('Capture');

  expect(takePhoto).toHaveBeenCalledTimes(1);
});

it('shows an error when the camera fails to start', async () => {
  await renderWithPreview(function Preview({ onError }) {
    useEffect(() => onError(), [onError]);
    return null;
  });

  await pressControl('Take photo');

  expect(screen.getByText(/The camera didn't start/)).toBeOnTheScreen();
});

it('restarts a camera that failed to start on Retry', async () => {
  let isCameraAvailable = false;
  await renderWithPreview(function Preview({ onReady, onError }) {
    useEffect(() => (isCameraAvailable ? onReady() : onError()), [onReady, onError]);
    return null;
  });
  await pressControl('Take photo');
  isCameraAvailable = true;

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
});

it('closes the camera once the photo is stored', async () => {
  await renderPhotoForm();
  await pressControl('Take photo');

  await pressControl('Capture');

  expect(screen.queryByRole('button', { name: 'Capture' })).toBeNull();
});

it('offers the settings when the camera is denied', async () => {
  const { device } = await renderPhotoForm();
  device.camera.requestPermission.mockResolvedValue('denied');

  await pressControl('Take photo');
  await pressControl('Open settings');

  expect(screen.getByText('Camera off — enable in settings')).toBeOnTheScreen();
  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the settings when a denied camera is tried again', async () => {
  const { device } = await renderPhotoForm();
  device.camera.requestPermission.mockResolvedValue('denied');
  await pressControl('Take photo');

  await pressControl('Take photo');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

it('marks a photo as waiting while offline', async () => {
  const { setOnline } = await renderPhotoForm();
  await setOnline(false);

  await pressControl('Choose photo');

  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
});

it('uploads an offline photo after a restart', async () => {
  const { api, setOnline, restartApp } = await renderPhotoForm();
  await setOnline(false);
  await pressControl('Choose photo');
  await restartApp();

  await setOnline(true);
  await advanceTime(10);

  expect(api.getRequests('uploadPhoto')).toHaveLength(1);
});

it('retries an upload that times out', async () => {
  const { api } = await renderPhotoForm();
  api.injectFault('uploadPhoto', { kind: 'timeout' });

  await pressControl('Choose photo');
  await advanceTime(1000);

  expect(screen.getByText('Photo added')).toBeOnTheScreen();
});

it('keeps a refused photo under "Not saved", with the reason', async () => {
  const { api, restartApp } = await renderPhotoForm();
  api.injectFault('uploadPhoto', {
    kind: 'refuse',
    status: 422,
    code: 'NOT_AN_IMAGE',
    message: "That isn't a photo.",
  });

  await pressControl('Choose photo');
  await restartApp('/sync');

  expect(await screen.findByText('Top shelf')).toBeOnTheScreen();
  expect(screen.getByText("That isn't a photo.")).toBeOnTheScreen();
});

it("does not upload one user's photo as another user", async () => {
  const { api, setOnline } = await renderPhotoForm();
  await setOnline(false);
  await pressControl('Choose photo');
  const member = getMemberByRole(api.state, 'manager');
  await act(async () => signIn(createSession(member), [{ venue: api.state.venue, member }]));

  await setOnline(true);
  await advanceTime(10);

  expect(api.getRequests('uploadPhoto')).toEqual([]);
});

it('deletes a waiting photo with the account of its author', async () => {
  const { api, device } = await renderPhotoForm();
  api.injectFault('uploadPhoto', { kind: 'timeout' }, Infinity);
  await pressControl('Choose photo');
  act(() => router.push('/settings'));

  await pressControl(/Delete my data/);
  await pressControl(/permanent/, 'checkbox');
  await pressControl('Delete my data');

  expect(device.photos.deletePhoto).toHaveBeenCalledTimes(1);
});

it('reports a photo that cannot be stored', async () => {
  const { device } = await renderPhotoForm();
  device.photos.savePhoto.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Choose photo');

  expect(screen.getByText(/^That photo couldn't be saved/)).toBeOnTheScreen();
});
