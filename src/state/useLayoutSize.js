import { useCallback, useState } from "react";

/**
 * `[size, onLayout]`, where `size` is the view's `{ width, height }` and null until it is known. A covered screen
 * reports no size at all. That is ignored, so that it comes back with its zoom and its panels as they were.
 */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 && height === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
