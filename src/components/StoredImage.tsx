import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/services/ServicesProvider';
import { spacing, useColors } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface StoredImageProps {
  /** Relative to the app's directory. */
  path: string;
  /** A small version to show while `path` loads. */
  placeholderPath?: string;
  contentFit?: ImageContentFit;
  /** Omit it when a surrounding control has the label. */
  label?: string;
  /** Explains the placeholder of a missing or corrupt file, where there is room for text. */
  failureMessage?: string;
  /** Decodes at full size, for zooming. */
  isFullResolution?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StoredImage(props: StoredImageProps) {
  const { path, placeholderPath, contentFit = 'cover', label = '', failureMessage } = props;
  const { fileStorage } = useServices();
  const colors = useColors();
  const [failedPath, setFailedPath] = useState<string | null>(null);

  if (failedPath === path) {
    return (
      <View style={[styles.failure, { backgroundColor: colors.inset }, props.style]}>
        <Icon name="image-outline" size={28} color="secondaryText" />
        {failureMessage ? (
          <Text color="secondaryText" isCentered>
            {failureMessage}
          </Text>
        ) : null}
      </View>
    );
  }
  return (
    <View style={[styles.frame, props.style]}>
      <Image
        source={fileStorage.getUri(path)}
        placeholder={placeholderPath && fileStorage.getUri(placeholderPath)}
        placeholderContentFit={contentFit}
        contentFit={contentFit}
        recyclingKey={path}
        allowDownscaling={!props.isFullResolution}
        // A disk cache would keep a copy after the user deletes the file.
        cachePolicy="memory"
        accessible={label !== ''}
        accessibilityLabel={label}
        onError={() => setFailedPath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  failure: { alignItems: 'center', gap: spacing.sm, justifyContent: 'center', padding: spacing.sm },
});
