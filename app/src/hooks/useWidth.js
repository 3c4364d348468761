import { useState } from 'react';

/** `[width, onLayout]` for a drawing that must fill its place. The width is 0 until it is laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A screen under another reports no width; keeping the last saves drawing it all again.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
