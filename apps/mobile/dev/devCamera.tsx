import { Image } from 'expo-image';
import { type ReactNode, useImperativeHandle } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';

import {
  type CameraPermission,
  type CameraPreviewProps,
  type CameraService,
  deviceCamera,
} from '../src/services/camera';
import { createSamplePhoto, SAMPLE_ASSETS } from './samplePhotos';

export const CAMERA_MODES = [
  'samples',
  'device',
  'undetermined',
  'denied',
  'broken',
  'crash',
] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

export const useCameraMode = create<CameraMode>(() =>
  Platform.OS === 'web' ? 'samples' : 'device',
);

function getPermission(): Promise<CameraPermission> {
  const mode = useCameraMode.getState();
  if (mode === 'device') return deviceCamera.getPermission();
  const status = mode === 'undetermined' || mode === 'denied' ? mode : 'granted';
  return Promise.resolve({ status, canAskAgain: mode !== 'denied' });
}

function requestPermission(): Promise<CameraPermission> {
  if (useCameraMode.getState() === 'device') return deviceCamera.requestPermission();
  useCameraMode.setState('samples');
  return getPermission();
}

function SamplePreview({ ref, topicHint, onReady, onMountError }: CameraPreviewProps): ReactNode {
  const isBroken = useCameraMode() === 'broken';
  useImperativeHandle(ref, () => ({
    takePhoto: async (): Promise<string> => (await createSamplePhoto(topicHint)).uri,
  }));
  return (
    <>
      <Image source={SAMPLE_ASSETS[topicHint]} blurRadius={30} style={StyleSheet.absoluteFill} />
      <Image
        source={SAMPLE_ASSETS[topicHint]}
        contentFit="contain"
        onLoad={isBroken ? onMountError : onReady}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function DevCameraPreview(props: CameraPreviewProps): ReactNode {
  const mode = useCameraMode();
  if (mode === 'crash') throw new Error('camera mode is "crash"');
  return mode === 'device' ? <deviceCamera.Preview {...props} /> : <SamplePreview {...props} />;
}

/** The real camera, or a fake that shows the sample picture of the selected topic. */
export const devCamera: CameraService = {
  getPermission,
  requestPermission,
  Preview: DevCameraPreview,
};
