import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToForeground } from '../../services/appLifecycle';
import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../state/StoresProvider';

/** `permission` is null until it is first read. It is read again on focus and on foreground. */
export function useCameraPermission(): {
  permission: CameraPermission | null;
  requestPermission: () => void;
} {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      function readPermission(): void {
        void camera.getPermission().then(setPermission);
      }
      readPermission();
      return subscribeToForeground(readPermission);
    }, [camera]),
  );

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission),
  };
}
