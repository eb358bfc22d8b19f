import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannerProps } from './platform';

const settings: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'code39', 'datamatrix'] };

export function CameraScanner({ torch, onCode, onUnavailable }: ScannerProps) {
  const [isAllowed, setAllowed] = useState(false);
  const refuse = useEffectEvent(onUnavailable);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : refuse()),
      () => refuse(),
    );
  }, []);

  // In a browser the camera keeps calling the first callback that it was given.
  const latestOnCode = useRef(onCode);
  useEffect(() => void (latestOnCode.current = onCode));

  if (!isAllowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={settings}
      onBarcodeScanned={({ data }) => latestOnCode.current(data)}
      onMountError={onUnavailable}
    />
  );
}
