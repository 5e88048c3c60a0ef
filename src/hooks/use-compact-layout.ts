import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 360

/** Returns true on a narrow phone, or where large text leaves as little room. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH
}
