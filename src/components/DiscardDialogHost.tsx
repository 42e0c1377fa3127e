import { DiscardDialog } from './DiscardDialog';
import { settleDiscardRequest, useDiscardRequest } from './unsavedInput';

/** Presents `confirmDiscard`. It is outside the screens, because the dirty one may be covered. */
export function DiscardDialogHost() {
  const isVisible = useDiscardRequest(({ resolve }) => resolve !== undefined);
  return (
    <DiscardDialog
      isVisible={isVisible}
      onConfirm={() => settleDiscardRequest(true)}
      onCancel={() => settleDiscardRequest(false)}
    />
  );
}
