import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ArrowDown, ArrowUp, EditPencil, InfoCircle, Trash } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { MenuRow } from '../../components/overlay/MenuRow';
import { Sheet } from '../../components/overlay/Sheet';
import type { Step } from '../../domain/plan';
import type { StepEditor } from './useStepEditor';

export function StepMenu({
  step,
  editor,
  onEdit,
}: {
  step: Step;
  editor: StepEditor;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const index = editor.steps.indexOf(step);
  const stepCount = editor.steps.length;
  return (
    <Sheet title={t('plan.step', { stepNumber: index + 1 })}>
      <ListGroup>
        <MenuRow icon={EditPencil} tone="blue" label={t('editSteps.edit')} onPress={onEdit} />
        {index > 0 && (
          <MenuRow
            icon={ArrowUp}
            tone="violet"
            label={t('editSteps.moveUp')}
            onPress={() => editor.moveStep(index, index - 1)}
          />
        )}
        {index < stepCount - 1 && (
          <MenuRow
            icon={ArrowDown}
            tone="violet"
            label={t('editSteps.moveDown')}
            onPress={() => editor.moveStep(index, index + 1)}
          />
        )}
      </ListGroup>
      {editor.canDeleteStep ? (
        <ListGroup>
          <MenuRow
            icon={Trash}
            tone="danger"
            label={t('common.delete')}
            onPress={() => editor.deleteStep(step)}
          />
        </ListGroup>
      ) : (
        <Banner tone="neutral" icon={InfoCircle} message={t('editSteps.lastStep')} />
      )}
    </Sheet>
  );
}
