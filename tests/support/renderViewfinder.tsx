import { act, fireEvent, render } from '@testing-library/react-native';
import * as React from 'react';
import { Platform } from 'react-native';
import * as Reanimated from 'react-native-reanimated';
import * as Worklets from 'react-native-worklets';

import { mockVisionCamera } from './nativeMocks/visionCamera';

/** Only the adapter's own modules, which hold the session, load again for each test. */
const SHARED_MODULES = {
  react: React,
  'react-native': jest.requireActual('react-native'),
  'react-native-reanimated': Reanimated,
  'react-native-worklets': Worklets,
  '@shopify/react-native-skia': jest.requireMock('@shopify/react-native-skia'),
};

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export function loadCameraAdapter(platform) {
  jest.useFakeTimers();
  Platform.OS = platform;
  for (const [name, module] of Object.entries(SHARED_MODULES)) jest.doMock(name, () => module);
  jest.doMock('react-native-nitro-modules', () => ({ callback: (f) => ({ f }) }));
  const phone = mockVisionCamera(platform);
  let camera;
  jest.isolateModules(() => {
    camera = jest.requireActual('@/platform/camera/camera').camera;
  });
  return { phone, camera };
}

/** Mounts a 300 × 400 viewfinder and waits until its camera has started. */
export async function mountViewfinder(camera, initialProps = {}) {
  const ref = React.createRef();
  let props = {
    configuration: { type: 'photo' },
    position: 'back',
    isActive: true,
    isTorchOn: false,
    zoom: Reanimated.makeMutable(1),
    onReady: jest.fn(),
    onError: jest.fn(),
    onInterruptionChange: jest.fn(),
    onRotationChange: jest.fn(),
    ...initialProps,
  };
  const view = render(<camera.Viewfinder ref={ref} {...props} />);
  fireEvent(view.getByTestId('preview-view'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 400 } },
  });
  await advanceTime(100);

  async function updateProps(changes) {
    props = { ...props, ...changes };
    view.rerender(<camera.Viewfinder ref={ref} {...props} />);
    await advanceTime(100);
  }
  return { props, session: ref.current, updateProps, unmount: view.unmount };
}

export async function renderViewfinder(platform, initialProps = {}) {
  const { phone, camera } = loadCameraAdapter(platform);
  return { phone, camera, ...(await mountViewfinder(camera, initialProps)) };
}
