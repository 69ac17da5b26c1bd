import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToForeground } from '../../services/appLifecycle';
import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../state/StoresProvider';

/** `permission` is null until it is first read. The user can change it while the app is away. */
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
