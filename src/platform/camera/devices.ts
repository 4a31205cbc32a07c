import { Platform } from 'react-native';
import {
  VisionCamera,
  type CameraDevice,
  type CameraDeviceFactory,
  type DeviceType,
} from 'react-native-vision-camera';

import type { CameraFeatures, CameraPosition } from '@/services/Camera';

const MULTI_LENS_TYPES: DeviceType[] = ['triple', 'dual-wide', 'dual'];
const FIRST_IOS_VERSION_WITH_SILENT_SHUTTER = 18;

let deviceFactory: CameraDeviceFactory | undefined;

async function getDeviceFactory(): Promise<CameraDeviceFactory> {
  deviceFactory ??= await VisionCamera.createDeviceFactory();
  return deviceFactory;
}

function findMultiLensDevice(factory: CameraDeviceFactory, position: CameraPosition) {
  const devices = factory.cameraDevices.filter((device) => device.position === position);
  return MULTI_LENS_TYPES.flatMap((type) => devices.filter((device) => device.type === type)).at(0);
}

/**
 * Android's default camera spans its lenses. On iOS the default is the main lens alone, and the
 * virtual device that spans the lenses refuses manual ISO and white balance.
 * @throws when the phone has no camera at `position`.
 */
export async function selectDevice(
  position: CameraPosition,
  needsManualControls: boolean,
): Promise<{ device: CameraDevice; canSwitchPosition: boolean }> {
  const factory = await getDeviceFactory();
  const prefersMultiLens = Platform.OS === 'ios' && !needsManualControls;
  const multiLensDevice = prefersMultiLens ? findMultiLensDevice(factory, position) : undefined;
  const device = multiLensDevice ?? factory.getDefaultCamera(position);
  if (!device) throw new Error(`No camera exists at position "${position}".`);
  const oppositeDevice = factory.getDefaultCamera(position === 'back' ? 'front' : 'back');
  return { device, canSwitchPosition: oppositeDevice !== undefined };
}

export async function getFeatures(): Promise<CameraFeatures> {
  const device = (await getDeviceFactory()).getDefaultCamera('back');
  const videoSizes = device?.getSupportedResolutions('video') ?? [];
  return {
    supports4k: videoSizes.some(({ width, height }) => width * height === 3840 * 2160),
    canMuteShutter:
      Platform.OS === 'android' ||
      parseInt(String(Platform.Version), 10) >= FIRST_IOS_VERSION_WITH_SILENT_SHUTTER,
  };
}
