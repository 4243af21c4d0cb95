import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../deviceTypes';
import { toPermissionState } from './permissions';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto(): Promise<string> {
      if (!viewRef.current) throw new Error('capturePhoto was called with no mounted CameraView');
      return (await viewRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // With rotation lock on, iOS would otherwise store a landscape photo rotated by 90 degrees.
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  Preview: CameraPreview,
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
};
