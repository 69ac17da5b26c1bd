import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { ShieldCheck, Trash } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Mascot } from '../../components/mascot/Mascot';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { useOverlay } from '../../components/overlay/OverlayProvider';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRecordsStore } from '../../state/StoresProvider';
import { useWriteGuard } from '../common/useWriteGuard';

export function DataGroup({ onOpenPrivacy }: { onOpenPrivacy: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { showToast } = useToast();
  const deleteAllRecords = useRecordsStore((state) => state.deleteAllRecords);
  const guardWrite = useWriteGuard();
  const { isRunning, runExclusively } = useExclusiveAction();

  function deleteAllPlans(): Promise<void> {
    return guardWrite(deleteAllRecords(), () =>
      showToast({ face: 'default', message: t('deletion.allDeleted') }),
    );
  }

  function confirmDeletion(): void {
    showOverlay(
      <ConfirmDialog
        illustration={<Mascot face="error" size={88} />}
        title={t('deletion.allTitle')}
        message={t('deletion.allMessage')}
        confirmLabel={t('deletion.allConfirm')}
        onConfirm={() => runExclusively(deleteAllPlans)}
      />,
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        tone="success"
        label={t('privacy.title')}
        accessory="chevron"
        onPress={onOpenPrivacy}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        label={t('settings.deleteAll')}
        accessory={isRunning ? 'spinner' : undefined}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
