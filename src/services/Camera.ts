import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { ProSettings } from '@/domain/capture';
import type { Point, Quad } from '@/domain/geometry';
import type { VideoResolution } from '@/domain/settings';
import type { JpegStill, LumaImage, StillSource } from '@/domain/still';

import type { DetectedCode } from './CodeDetector';
import type { Permission } from './Permission';

export type CameraPosition = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

/** Clockwise degrees by which an overlay turns to stay upright for the user. */
export type InterfaceRotation = 0 | 90 | 180 | 270;

export interface NumberRange {
  minimum: number;
  maximum: number;
}

/** What the open camera can do. Zoom factors are relative to the main lens. */
export interface CameraCapabilities {
  hasFlash: boolean;
  hasTorch: boolean;
  canFocus: boolean;
  canLock: boolean;
  canSwitchPosition: boolean;
  zoomRange: NumberRange;
  lensZoomFactors: number[];
  /** In EV. */
  exposureRange: NumberRange | null;
  isoRange: NumberRange | null;
  canSetWhiteBalance: boolean;
}

/** What the phone can do, known without opening a camera. */
export interface CameraFeatures {
  supports4k: boolean;
  canMuteShutter: boolean;
}

/** Selects the session's outputs. `video` has a 9:16 frame, and all others 3:4. */
export type CameraConfiguration =
  | { type: 'photo' }
  | { type: 'motion' }
  | { type: 'video'; resolution: VideoResolution; hasAudio: boolean }
  | { type: 'code'; onCodesDetected: (codes: DetectedCode[]) => void }
  | {
      type: 'document';
      /** A worklet, called on the frame thread. */
      detectPage: (image: LumaImage) => Quad | null;
      /** The longer side of the image that `detectPage` receives, in pixels. */
      analysisSide: number;
      onFrameAnalyzed: (quad: Quad | null, image: LumaImage) => void;
    };

export interface Recording {
  stop(): Promise<void>;
  /** Settles when the file is closed, whether by `stop` or by the system. */
  finished: Promise<void>;
}

/** Points are normalized to 0–1 of the viewfinder. */
export interface CameraSession {
  capturePhoto(options: { flash: FlashMode; playsSound: boolean }): Promise<JpegStill>;
  /** Returns the next frame, silently and without flash, for bursts and Night. */
  captureFrame(): Promise<StillSource>;
  /** Records an MP4 file, without a location tag, to the absolute `fileUri`. */
  startRecording(fileUri: string): Promise<Recording>;
  focus(point: Point): Promise<void>;
  lockExposureAndFocus(point: Point): Promise<void>;
  unlockExposureAndFocus(): Promise<void>;
}

export interface ViewfinderProps {
  ref?: Ref<CameraSession>;
  style?: StyleProp<ViewStyle>;
  configuration: CameraConfiguration;
  position: CameraPosition;
  isActive: boolean;
  isTorchOn: boolean;
  zoom: SharedValue<number>;
  /** Absent outside Pro mode. */
  proSettings?: ProSettings;
  /** Called whenever the session starts or is reconfigured, and can capture. */
  onReady: (capabilities: CameraCapabilities) => void;
  onError: (error: Error) => void;
  onInterruptionChange?: (isInterrupted: boolean) => void;
  onRotationChange?: (rotation: InterfaceRotation) => void;
}

export interface Camera {
  permission: Permission;
  microphonePermission: Permission;
  getFeatures(): Promise<CameraFeatures>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
