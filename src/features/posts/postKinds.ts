import type { PostKind, PostRead } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n';
import type { StatusTone } from '@/theme/tones';

export const POST_KINDS = ['announcement', 'fault', 'handover'] as const satisfies PostKind[];

export const KIND_APPEARANCES: Record<PostKind, { icon: IconName; tone: StatusTone }> = {
  announcement: { icon: 'megaphone-outline', tone: 'warning' },
  handover: { icon: 'swap-horizontal-outline', tone: 'primary' },
  fault: { icon: 'construct-outline', tone: 'danger' },
};

export function isOpenFault({ kind, fixedAt }: PostRead): boolean {
  return kind === 'fault' && fixedAt === null;
}

export function getPostTitle({ title, departmentName }: PostRead): string {
  return title || i18n.t('posts:handoverTitle', { department: departmentName });
}
