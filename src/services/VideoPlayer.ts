import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  isPlaying: boolean;
  isLooping: boolean;
  hasControls: boolean;
  style?: StyleProp<ViewStyle>;
  onError: () => void;
}

export type VideoPlayer = ComponentType<VideoPlayerProps>;
