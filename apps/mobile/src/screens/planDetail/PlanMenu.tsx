import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditPencil, ShareIos, TaskList, Trash, Undo } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { MenuRow } from '../../components/overlay/MenuRow';
import { useOverlay } from '../../components/overlay/OverlayProvider';
import { Sheet } from '../../components/overlay/Sheet';
import type { Plan } from '../../domain/plan';
import { resetProgress } from '../../domain/progress';
import { useRecordsStore } from '../../state/StoresProvider';
import { DeleteRecordDialog } from '../common/DeleteRecordDialog';
import { useWriteGuard } from '../common/useWriteGuard';
import { RenameDialog } from './RenameDialog';
import { usePlanSharing } from './usePlanSharing';

type PlanMenuProps = { plan: Plan; onEditSteps: () => void; onDeleted: () => void };

export function PlanMenu({ plan, onEditSteps, onDeleted }: PlanMenuProps): ReactNode {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const updatePlan = useRecordsStore((state) => state.updatePlan);
  const guardWrite = useWriteGuard();
  const sharePlan = usePlanSharing(plan);

  function confirmReset(): void {
    showOverlay(
      <ConfirmDialog
        title={t('plan.resetTitle')}
        message={t('plan.resetMessage')}
        confirmLabel={t('plan.reset')}
        onConfirm={() => void guardWrite(updatePlan(plan.id, resetProgress))}
      />,
    );
  }

  return (
    <Sheet title={plan.title}>
      <ListGroup>
        <MenuRow
          icon={EditPencil}
          tone="blue"
          label={t('plan.rename')}
          onPress={() => showOverlay(<RenameDialog plan={plan} />)}
        />
        <MenuRow icon={TaskList} tone="violet" label={t('editSteps.title')} onPress={onEditSteps} />
        <MenuRow icon={ShareIos} tone="success" label={t('common.share')} onPress={sharePlan} />
        <MenuRow icon={Undo} tone="orange" label={t('plan.resetProgress')} onPress={confirmReset} />
      </ListGroup>
      <ListGroup>
        <MenuRow
          icon={Trash}
          tone="danger"
          label={t('common.delete')}
          onPress={() => showOverlay(<DeleteRecordDialog record={plan} onDeleted={onDeleted} />)}
        />
      </ListGroup>
    </Sheet>
  );
}
