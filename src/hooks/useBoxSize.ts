import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface BoxSize {
  width: number;
  height: number;
}

/** Pass `onLayout` to a view. `size` is null until the view has been laid out. */
export function useBoxSize(): {
  size: BoxSize | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<BoxSize | null>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
