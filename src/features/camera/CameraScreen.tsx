import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { createCaptureContext } from '@/application/capture/captureContext';
import { requireCaptureCapacity, savePhoto } from '@/application/capture/saveStill';
import { CameraErrorState, CameraGate } from '@/components/CameraGate';
import { IconButton } from '@/components/IconButton';
import { LiveWatermark } from '@/components/LiveWatermark';
import { Screen } from '@/components/Screen';
import { ShutterButton } from '@/components/ShutterButton';
import type { CameraSession } from '@/services/Camera';
import { useAppContext } from '@/store/AppContextProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { useCaptureLocation } from '@/store/useCaptureLocation';
import { useIsScreenVisible } from '@/store/useIsForeground';
import { useSettings, useUpdateSettings } from '@/store/usePreferences';
import { spacing } from '@/theme';

import { GalleryButton } from './GalleryButton';

export function CameraScreen() {
  const context = useAppContext();
  const { Viewfinder } = context.services.camera;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isVisible = useIsScreenVisible();
  const session = useRef<CameraSession>(null);
  const zoom = useSharedValue(1);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const action = useAsyncAction();
  useCaptureLocation(isVisible);

  const takePhoto = async () => {
    await requireCaptureCapacity(context);
    if (!session.current) return;
    const captureContext = createCaptureContext(context, 'photo');
    const options = { flash: 'off', playsSound: settings.shutterSound } as const;
    const still = await session.current.capturePhoto(options);
    const capture = await savePhoto(context, still, captureContext);
    if (capture.status === 'pending') router.push(`/review?ids=${capture.id}`);
  };

  return (
    <Screen variant="immersive">
      <View style={styles.bar}>
        <IconButton
          label="Watermark"
          icon="pricetag-outline"
          isOn={settings.watermarkOn}
          onPress={() => updateSettings({ watermarkOn: !settings.watermarkOn })}
          onLongPress={() => router.push('/watermark')}
        />
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <View style={styles.stage}>
        <CameraGate>
          {status === 'failed' ? (
            <CameraErrorState onRetry={() => setStatus('starting')} />
          ) : (
            <View style={styles.frame}>
              <Viewfinder
                ref={session}
                style={StyleSheet.absoluteFill}
                configuration={{ type: 'photo' }}
                position="back"
                isActive={isVisible}
                isTorchOn={false}
                zoom={zoom}
                onReady={() => setStatus('ready')}
                onError={() => setStatus('failed')}
              />
              <LiveWatermark isRunning={isVisible} rotation={0} />
            </View>
          )}
        </CameraGate>
      </View>
      <View style={styles.bar}>
        <GalleryButton isSaving={action.isRunning} />
        <ShutterButton
          label="Take photo"
          disabled={status !== 'ready'}
          onPress={() => action.run(takePhoto, 'The photo couldn’t be saved. Try again.')}
        />
        <IconButton
          label="Scanner"
          icon="scan-outline"
          isFilled
          onPress={() => router.push('/scanner')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  stage: { flex: 1, justifyContent: 'center' },
  frame: { aspectRatio: 3 / 4, maxHeight: '100%' },
});
