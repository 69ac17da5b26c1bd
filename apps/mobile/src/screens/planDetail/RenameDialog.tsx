import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '../../components/overlay/FormDialog';
import { useOverlay } from '../../components/overlay/OverlayProvider';
import { TextField } from '../../components/TextField';
import { MAX_TITLE_LENGTH, type Plan, renamePlan } from '../../domain/plan';
import { useRecordsStore } from '../../state/StoresProvider';
import { useWriteGuard } from '../common/useWriteGuard';

export function RenameDialog({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const updatePlan = useRecordsStore((state) => state.updatePlan);
  const guardWrite = useWriteGuard();
  const [title, setTitle] = useState(plan.title);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = title.trim() !== '';

  function submitTitle(): void {
    setWasSubmitted(true);
    if (!isValid) return;
    const write = updatePlan(plan.id, (current, now) => renamePlan(current, title, now));
    void guardWrite(write, closeOverlay);
  }

  return (
    <FormDialog title={t('plan.rename')} hasChanges={title !== plan.title} onSubmit={submitTitle}>
      <TextField
        label={t('plan.title')}
        value={title}
        error={wasSubmitted && !isValid ? t('plan.titleRequired') : undefined}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
      />
    </FormDialog>
  );
}
