import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Thumbnail } from '../../components/photo/Thumbnail';
import type { PlanRecord } from '../../domain/plan';
import { useRecordsStore } from '../../state/StoresProvider';
import { useRecordPhoto } from '../../state/useRecordPhoto';
import { useWriteGuard } from './useWriteGuard';

export function DeleteRecordDialog({
  record,
  onDeleted,
}: {
  record: PlanRecord;
  onDeleted?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const photo = useRecordPhoto(record);
  const deleteRecord = useRecordsStore((state) => state.deleteRecord);
  const guardWrite = useWriteGuard();
  return (
    <ConfirmDialog
      illustration={<Thumbnail uri={photo.uri} style={styles.thumbnail} />}
      title={t(`deletion.${record.kind}Title`)}
      message={
        record.kind === 'plan'
          ? t('deletion.planMessage', { title: record.title })
          : t('deletion.draftMessage')
      }
      confirmLabel={t('common.delete')}
      onConfirm={() => void guardWrite(deleteRecord(record.id), onDeleted)}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 88, height: 88 } });
