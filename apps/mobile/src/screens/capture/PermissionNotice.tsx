import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { CameraPermission } from '../../services/camera';
import { useSystemActions } from '../common/useSystemActions';
import { CameraFallback } from './CameraFallback';

type PermissionNoticeProps = {
  permission: CameraPermission;
  onRequest: () => void;
  onChoosePhoto: () => void;
};

export function PermissionNotice({
  permission,
  onRequest,
  onChoosePhoto,
}: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useSystemActions();
  const isDenied = permission.status === 'denied';
  return (
    <CameraFallback onChoosePhoto={onChoosePhoto}>
      <EmptyState
        face={isDenied ? 'error' : 'default'}
        title={t(isDenied ? 'capture.deniedTitle' : 'capture.permissionTitle')}
        message={t('capture.permissionMessage')}
      >
        {permission.canAskAgain && <Button label={t('capture.allowCamera')} onPress={onRequest} />}
        {isDenied && (
          <Button
            variant={permission.canAskAgain ? 'surface' : 'primary'}
            label={t('capture.openSettings')}
            onPress={openSettings}
          />
        )}
      </EmptyState>
    </CameraFallback>
  );
}
