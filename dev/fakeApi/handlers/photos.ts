import { type Handlers, Refusal } from '../types';

/** Stores no bytes: a photo taken on the device is drawn from its local copy. */
export function createPhotosHandlers(): Handlers<'photos'> {
  return {
    uploadPhoto: () => undefined,
    getPhoto() {
      throw new Refusal('NOT_FOUND', "This photo hasn't finished uploading yet.", 404);
    },
  };
}
