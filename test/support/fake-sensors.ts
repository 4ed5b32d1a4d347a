import { Component } from 'react';

import { createDeviceLocation, createTemporaryFile, phone } from './phone';

class CameraView extends Component<{ onCameraReady: () => void }> {
  componentDidMount() {
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    return { uri: createTemporaryFile() };
  }

  render() {
    return null;
  }
}

export const camera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: async () => phone.permissions.camera,
    requestCameraPermissionsAsync: jest.fn(async () => phone.permissions.camera),
  },
};

export const location = {
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: async () => phone.permissions.location,
  requestForegroundPermissionsAsync: jest.fn(async () => phone.permissions.location),
  getCurrentPositionAsync: jest.fn(async () => createDeviceLocation()),
  watchPositionAsync: jest.fn(async (_options, onLocation) => {
    onLocation(createDeviceLocation());
    return { remove: jest.fn() };
  }),
};
