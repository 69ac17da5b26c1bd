import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '../../components/overlay/FormDialog';
import { useOverlay } from '../../components/overlay/OverlayProvider';
import { TextField } from '../../components/TextField';
import {
  MAX_STEP_DETAIL_LENGTH,
  MAX_STEP_TEXT_LENGTH,
  type StepTextFields,
} from '../../domain/stepEditing';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useWriteGuard } from '../common/useWriteGuard';

type StepDialogProps = {
  title: string;
  step?: StepTextFields;
  onSave: (textFields: StepTextFields) => Promise<unknown>;
};

/** Stays open when the write fails, so that the typed text is not lost. */
export function StepDialog({ title, step, onSave }: StepDialogProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const guardWrite = useWriteGuard();
  const { runExclusively } = useExclusiveAction();
  const initialText = step?.text ?? '';
  const initialDetail = step?.detail ?? '';
  const [text, setText] = useState(initialText);
  const [detail, setDetail] = useState(initialDetail);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = text.trim() !== '';

  function submitStep(): void {
    setWasSubmitted(true);
    if (!isValid) return;
    runExclusively(() =>
      guardWrite(onSave({ text: text.trim(), detail: detail.trim() || null }), closeOverlay),
    );
  }

  return (
    <FormDialog
      title={title}
      hasChanges={text !== initialText || detail !== initialDetail}
      onSubmit={submitStep}
    >
      <TextField
        label={t('editSteps.text')}
        value={text}
        error={wasSubmitted && !isValid ? t('editSteps.textRequired') : undefined}
        maxLength={MAX_STEP_TEXT_LENGTH}
        multiline
        autoFocus
        onChangeText={setText}
      />
      <TextField
        label={t('editSteps.detail')}
        value={detail}
        maxLength={MAX_STEP_DETAIL_LENGTH}
        multiline
        onChangeText={setDetail}
      />
    </FormDialog>
  );
}
