import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Camera, ViewfinderProps } from '@/services/Camera';

import { BASIC_CAPABILITIES, FULL_CAPABILITIES } from './fakeCameraCapabilities';
import { createFakeCameraSession, getSceneName } from './fakeCameraSession';
import type { FakeEnvironment } from './fakeEnvironment';
import { createHeadlessCamera } from './headlessCamera';
import { renderScene } from './renderScene';
import { detectSampleCodes } from './sampleCodes';
import { createSampleFrame } from './samplePage';

const FRAME_INTERVAL_MS = 100;

function FakeViewfinder(props: ViewfinderProps & { environment: FakeEnvironment }) {
  const { ref, style, environment, configuration, position, isActive, zoom } = props;
  const { scenario } = environment;
  const sceneName = getSceneName(environment, props);
  const [sheet, setSheet] = useState(scenario.sheet);
  const rotation = useRef(0);
  const [sceneUri, setSceneUri] = useState<string>();

  // As on a phone, a change of the outputs restarts the session, and a new callback does not.
  const sessionKey = JSON.stringify([configuration, position, props.proSettings !== undefined]);
  const createSession = () => createFakeCameraSession(environment, { configuration, position });
  const [current, setCurrent] = useState(() => ({ sessionKey, session: createSession() }));
  if (current.sessionKey !== sessionKey) setCurrent({ sessionKey, session: createSession() });
  useImperativeHandle(ref, () => current.session, [current]);

  useEffect(() => {
    void renderScene(environment, sceneName).then(environment.createImageUri).then(setSceneUri);
  }, [environment, sceneName, sheet]);

  const reportStart = useEffectEvent(() => {
    if (scenario.camera === 'error') return props.onError(new Error('Simulated camera failure.'));
    const isBasic = scenario.camera === 'basic' || position === 'front';
    props.onReady(isBasic ? BASIC_CAPABILITIES : FULL_CAPABILITIES);
  });
  const emitFrame = useEffectEvent(() => {
    const nextRotation = scenario.motion === 'landscape' ? 90 : 0;
    if (nextRotation !== rotation.current) props.onRotationChange?.(nextRotation);
    rotation.current = nextRotation;
    if (configuration.type === 'code') {
      configuration.onCodesDetected(detectSampleCodes(scenario.code));
    } else if (configuration.type === 'document') {
      if (sheet !== scenario.sheet) setSheet(scenario.sheet);
      const image = createSampleFrame(scenario.sheet);
      configuration.onFrameAnalyzed(configuration.detectPage(image), image);
    }
  });
  useEffect(() => {
    if (!isActive) return;
    reportStart();
    const timer = setInterval(() => emitFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, sessionKey]);

  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: Math.max(1, zoom.get()) }] }));
  return (
    <View testID={isActive ? 'active-camera' : 'inactive-camera'} style={[style, styles.frame]}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <Image source={sceneUri} accessibilityLabel="" alt="" style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

export function createFakeCamera(environment: FakeEnvironment): Camera {
  return {
    ...createHeadlessCamera(environment),
    Viewfinder: (props) => <FakeViewfinder {...props} environment={environment} />,
  };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
