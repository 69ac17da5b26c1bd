import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../../components/overlay/OverlayProvider';
import { Touchable } from '../../components/Touchable';
import type { PlanRecord } from '../../domain/plan';
import type { RootNavigation } from '../../navigation/routes';
import { DeleteRecordDialog } from '../common/DeleteRecordDialog';

/** Opens a plan or a draft on a tap, and offers to delete it on a long press. */
export function RecordButton({
  record,
  label,
  children,
}: {
  record: PlanRecord;
  label: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { showOverlay } = useOverlay();

  function openRecord(): void {
    if (record.kind === 'plan') navigation.navigate('PlanDetail', { planId: record.id });
    else navigation.navigate('Review', { source: record });
  }

  function confirmDeletion(): void {
    showOverlay(<DeleteRecordDialog record={record} />);
  }

  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={confirmDeletion}
      onLongPress={confirmDeletion}
      onPress={openRecord}
    >
      {children}
    </Touchable>
  );
}
