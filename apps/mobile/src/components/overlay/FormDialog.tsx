import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from './Dialog';
import { useOverlay } from './OverlayProvider';

type FormDialogProps = {
  title: string;
  hasChanges: boolean;
  onSubmit: () => void;
  children: ReactNode;
};

/** A dialog with Save and Cancel. Dismissing it in any other way asks before it drops typed text. */
export function FormDialog({ title, hasChanges, onSubmit, children }: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return (
      <Dialog title={t('form.discardTitle')} onDismiss={() => setIsConfirmingDiscard(false)}>
        <Button variant="danger" label={t('form.discard')} onPress={closeOverlay} />
        <Button
          variant="secondary"
          label={t('form.keepEditing')}
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </Dialog>
    );
  }

  return (
    <Dialog
      title={title}
      onDismiss={hasChanges ? () => setIsConfirmingDiscard(true) : closeOverlay}
    >
      {children}
      <ButtonRow
        secondary={<Button variant="secondary" label={t('common.cancel')} onPress={closeOverlay} />}
        primary={<Button label={t('form.save')} onPress={onSubmit} />}
      />
    </Dialog>
  );
}
