import { Component } from 'react';
import { View } from 'react-native';

import { writeTemporaryImage } from './files';

export function writeCameraPicture() {
  return { uri: writeTemporaryImage('Camera', { width: 3024, height: 4032 }) };
}

function createCameraState() {
  return {
    permission: { status: 'granted', canAskAgain: true },
    mountResult: 'ready' as 'ready' | 'error' | 'none',
    takePicture: jest.fn(async () => writeCameraPicture()),
  };
}

export const camera = createCameraState();

export function resetCamera() {
  Object.assign(camera, createCameraState());
}

class CameraView extends Component<{ onCameraReady: () => void; onMountError: () => void }> {
  takePictureAsync = () => camera.takePicture();

  componentDidMount() {
    if (camera.mountResult === 'ready') this.props.onCameraReady();
    if (camera.mountResult === 'error') this.props.onMountError();
  }

  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}

export const cameraModule = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: async () => camera.permission,
    async requestCameraPermissionsAsync() {
      camera.permission = { status: 'granted', canAskAgain: true };
      return camera.permission;
    },
  },
};
