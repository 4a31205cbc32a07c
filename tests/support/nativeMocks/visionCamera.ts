import { createElement, useEffect } from 'react';

import { createControls, createDevices } from './visionCamera/devices';
import { provider, runOnFrameThread } from './visionCamera/frames';
import * as outputs from './visionCamera/outputs';
import { createSession } from './visionCamera/session';

function createPhone(platform) {
  const phone = {
    platform,
    devices: createDevices(platform),
    permissions: { camera: 'authorized', microphone: 'authorized' },
    /** The status that a permission has after its prompt. */
    statusAfterPrompt: 'authorized',
    jpegBytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    /** What automatic exposure selects at 0 EV. */
    sceneExposure: { iso: 200, duration: 1 / 100 },
    waitForRecordingStart: async () => {},

    /** An Android session runs only in the Activity that created it. */
    activityIndex: 0,
    isRunning: false,
    connection: null,
    configurationCount: 0,
    controls: createControls(),
    photos: [],
    recorders: [],
    orientationListeners: new Set(),

    getOutput: (kind) =>
      phone.connection.outputs.find(({ output }) => output.kind === kind)?.output,
    setOrientation: (orientation) =>
      phone.orientationListeners.forEach((listener) => listener(orientation)),
    emitFrame(frame) {
      const output = phone.getOutput('frame');
      runOnFrameThread(output, () => output.onFrame?.(frame));
    },
  };
  return phone;
}

function createCameraFactory(phone) {
  async function requestPermission(name) {
    if (phone.permissions[name] === 'not-determined') {
      phone.permissions[name] = phone.statusAfterPrompt;
    }
    return phone.permissions[name] === 'authorized';
  }

  return {
    get cameraPermissionStatus() {
      return phone.permissions.camera;
    },
    get microphonePermissionStatus() {
      return phone.permissions.microphone;
    },
    requestCameraPermission: () => requestPermission('camera'),
    requestMicrophonePermission: () => requestPermission('microphone'),
    createDeviceFactory: async () => ({
      cameraDevices: phone.devices,
      getDefaultCamera: (position) => phone.devices.find((device) => device.position === position),
    }),
    createCameraSession: async () => createSession(phone),
    createPreviewOutput: outputs.createPreviewOutput,
    createPhotoOutput: (options) => outputs.createPhotoOutput(phone, options),
    createVideoOutput: (options) => outputs.createVideoOutput(phone, options),
    createFrameOutput: outputs.createFrameOutput,
    createObjectOutput: (options) => outputs.createObjectOutput(phone, options),
    createOrientationManager() {
      let onChanged;
      return {
        startOrientationUpdates: (listener) =>
          phone.orientationListeners.add((onChanged = listener)),
        stopOrientationUpdates: () => phone.orientationListeners.delete(onChanged),
      };
    },
  };
}

function NativePreviewView({ hybridRef, style, onLayout }) {
  useEffect(() => hybridRef.f({ createMeteringPoint: (x, y) => ({ x, y }) }), [hybridRef]);
  return createElement('PreviewView', { testID: 'preview-view', style, onLayout });
}

/**
 * Replaces VisionCamera's three packages for modules that load afterwards, and returns the phone
 * behind them. The caller sets `Platform.OS`, and mocks `react-native-nitro-modules` with a
 * `callback` of `(f) => ({ f })`.
 */
export function mockVisionCamera(platform) {
  const phone = createPhone(platform);
  jest.doMock('react-native-vision-camera', () => ({
    ...jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions'),
    ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
    VisionCamera: createCameraFactory(phone),
    NativePreviewView,
  }));
  jest.doMock('react-native-vision-camera-worklets', () => ({ provider }));
  jest.doMock('react-native-vision-camera-barcode-scanner', () => {
    if (platform === 'ios') throw new Error('HybridObject "BarcodeScannerFactory" is not linked.');
    return { createBarcodeScannerOutput: outputs.createBarcodeScannerOutput };
  });
  // Jest resolves platform extensions for iOS only.
  jest.doMock('@/platform/camera/codeOutput', () =>
    jest.requireActual(`@/platform/camera/codeOutput${platform === 'android' ? '.android' : ''}`),
  );
  return phone;
}
