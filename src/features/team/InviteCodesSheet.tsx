import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InviteRead } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { CODE_TEXT_STYLE } from '@/features/auth/inputProps';

import { useShareInvites } from './useShareInvites';

interface InviteCodesSheetProps {
  invites: InviteRead[];
  onClose: () => void;
}

export function InviteCodesSheet({ invites, onClose }: InviteCodesSheetProps) {
  const { t } = useTranslation('team');
  const shareInvites = useShareInvites();
  const count = invites.length;

  return (
    <BottomSheet
      title={t('invite.sheetTitle', { count })}
      subtitle={t('invite.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('invite.share', { count })}
          icon="share-outline"
          onPress={() => shareInvites(invites)}
        />
      }
    >
      {invites.map((invite) => (
        <View
          key={invite.id}
          className="min-h-[72px] flex-row items-center rounded-card bg-primary-soft px-3"
        >
          <Text
            selectable
            testID="invite-code"
            color="primary"
            maxFontSizeMultiplier={1}
            className="flex-1"
            style={CODE_TEXT_STYLE}
          >
            {invite.code}
          </Text>
          {count > 1 && (
            <IconButton
              icon="share-outline"
              variant="soft"
              label={t('invite.shareCode', { code: invite.code })}
              onPress={() => shareInvites([invite])}
            />
          )}
        </View>
      ))}
      <Text color="textMuted">{t('invite.instructions', { count })}</Text>
    </BottomSheet>
  );
}
