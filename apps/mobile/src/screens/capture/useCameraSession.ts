import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { applyTimeout } from '../../domain/timeout';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../state/StoresProvider';
import { classifyWriteError } from '../../storage/writeFailure';

/** On Android a capture can stay pending forever. */
const CAPTURE_TIMEOUT_MS = 10_000;

/** Android reports no error for a camera that another app holds; it never becomes ready. */
const START_TIMEOUT_MS = 10_000;

type CameraStatus = 'starting' | 'ready' | 'failed';

type CameraSession = {
  cameraRef: RefObject<CameraHandle | null>;
  status: CameraStatus;
  setStatus: (status: CameraStatus) => void;
  isCapturing: boolean;
  takePhoto: () => void;
};

export function useCameraSession(onPhoto: (uri: string) => void): CameraSession {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const { showToast } = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const { isRunning, runExclusively } = useExclusiveAction();

  // The preview unmounts when Capture loses focus, and reports that it is ready once per mount.
  useFocusEffect(useCallback(() => () => setStatus('starting'), []));

  useFocusEffect(
    useCallback(() => {
      if (status !== 'starting') return undefined;
      const timer = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }, [status]),
  );

  async function capturePhoto(): Promise<void> {
    const capture = cameraRef.current?.takePhoto();
    if (!capture) return;
    try {
      onPhoto(await applyTimeout(capture, CAPTURE_TIMEOUT_MS));
    } catch (error) {
      // A capture that finishes after the timeout still writes its file.
      capture.then(photoStore.deleteTemporaryFile, () => undefined);
      const isDiskFull = classifyWriteError(error, photoStore.getAvailableBytes()) === 'diskFull';
      showToast({
        face: 'error',
        placement: 'top',
        message: t(isDiskFull ? 'failures.titles.diskFull' : 'capture.captureFailed'),
      });
    }
  }

  return {
    cameraRef,
    status,
    setStatus,
    isCapturing: isRunning,
    takePhoto: () => runExclusively(capturePhoto),
  };
}
