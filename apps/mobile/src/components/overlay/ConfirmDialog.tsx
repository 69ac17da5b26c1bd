import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { useOverlay } from './OverlayProvider';

type ConfirmDialogProps = {
  title: string;
  message: string;
  illustration?: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
};

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  illustration,
  confirmLabel,
  onConfirm,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();

  function handleConfirm(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <Dialog title={title} illustration={illustration} onDismiss={closeOverlay}>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeOverlay} />
    </Dialog>
  );
}
