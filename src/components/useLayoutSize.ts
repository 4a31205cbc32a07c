import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/geometry';

/** Returns a view's size, null before its first layout, and the handler for its `onLayout`. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A view under another screen can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  };
  return [size, handleLayout];
}
