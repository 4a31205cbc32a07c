// A change to these lists changes what the app can do. Update docs/privacy.md with it.

export const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

export const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  // Never shown. App Store Connect requires it because expo-location links activity recognition.
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const IOS_ACCESSED_API_TYPES = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
].map((name) => `NSPrivacyAccessedAPICategory${name}`);

const COMMON_NATIVE_MODULES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@expo/ui',
  '@react-native-masked-view/masked-view',
  '@shopify/react-native-skia',
  'expo',
  'expo-asset',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-image',
  'expo-image-picker',
  'expo-json-utils',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-manifests',
  'expo-media-library',
  'expo-modules-core',
  'expo-router',
  'expo-sensors',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-system-ui',
  'expo-updates-interface',
  'expo-video',
  'native-media',
  'react-native-fast-tflite',
  'react-native-gesture-handler',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-worklets',
  'react-native-worklets',
];

export const NATIVE_MODULES = {
  // ML Kit uploads usage metrics, and an iOS app cannot give up network access.
  ios: [...COMMON_NATIVE_MODULES, 'expo-glass-effect', 'expo-modules-jsi', 'expo-symbols'],
  android: [
    ...COMMON_NATIVE_MODULES,
    '@react-native-ml-kit/text-recognition',
    'expo-image-loader',
    'expo-status-bar',
    'react-native-vision-camera-barcode-scanner',
  ],
};
