import type { Page } from '@playwright/test';

/** Granting an empty list makes Chromium deny every permission without a prompt. */
export async function denyCamera(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

/** Makes the camera fail to start, as it does while another app is using it. */
export async function failCameraStart(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    // The permission request passes `video: true`, and the preview passes constraints.
    mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('The camera is in use.', 'NotReadableError'));
  });
}
