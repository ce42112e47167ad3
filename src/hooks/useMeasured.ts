import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Frame {
  width: number;
  height: number;
}

/** A view's size, once it has one, and the `onLayout` that measures it. */
export function useMeasured() {
  const [frame, setFrame] = useState<Frame | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setFrame(last =>
        last?.width === width && last.height === height
          ? last
          : { width, height },
      );
    }
  }, []);
  return [frame, onLayout] as const;
}
