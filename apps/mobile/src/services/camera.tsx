import { Camera, CameraView } from 'expo-camera';
import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { TopicHint } from '../domain/topic';

export type CameraPermission = {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
};

export type CameraHandle = {
  /** Resolves to the URI of a temporary file. */
  takePhoto: () => Promise<string>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  /** What the user means to photograph. */
  topicHint: TopicHint;
  onReady: () => void;
  onMountError: () => void;
};

export type CameraService = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
};

function DeviceCameraPreview({
  ref,
  isFlashOn,
  onReady,
  onMountError,
}: CameraPreviewProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      if (!cameraViewRef.current) throw new Error('takePhoto needs a mounted CameraView');
      const picture = await cameraViewRef.current.takePictureAsync();
      // iOS resolves without a file when the disk is full.
      if (!picture.uri) throw new Error('takePictureAsync resolved without a uri');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={isFlashOn ? 'on' : 'off'}
      // Without a ratio, Android saves more than the preview shows.
      ratio="4:3"
      // Without this, iOS saves a landscape photo sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onMountError}
    />
  );
}

export const deviceCamera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  Preview: DeviceCameraPreview,
};
