import { updatePassword, type UserRead } from '@/api/generated';

/** Resolves if a request whose reply was lost stored `newPassword`; else rejects with WRONG_PASSWORD. */
export async function confirmNewPassword(newPassword: string): Promise<UserRead> {
  return (await updatePassword({ body: { currentPassword: newPassword, newPassword } })).data;
}
