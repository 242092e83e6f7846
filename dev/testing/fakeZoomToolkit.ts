import { useImperativeHandle, useState } from 'react';

/** Swiping needs layout and gestures, so the end-to-end tests cover it. */
export function Gallery({ ref, data, initialIndex, renderItem }) {
  const [index, setIndex] = useState(initialIndex);
  useImperativeHandle(ref, () => ({ setIndex }));
  return renderItem(data[index], index);
}
