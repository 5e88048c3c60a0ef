export type Container = 'bag' | 'bottle' | 'jar'

/** SVG paths in a view box of `width` by `SHAPE_HEIGHT`. */
export interface MilkShape {
  width: number
  capacityMl: number
  /** The y coordinates of the milk's surface when the container is full and when it is empty. */
  fullY: number
  emptyY: number
  bodyPath: string
  /** The tinted parts: lid, teat or label strip. */
  closurePath: string
  markingsPath: string
}

export const SHAPE_HEIGHT = 100

export const MILK_SHAPES: Record<Container, MilkShape> = {
  bag: {
    width: 76,
    capacityMl: 180,
    fullY: 40,
    emptyY: 95,
    bodyPath: 'M5 27H71C68 48 69 72 73 93Q73.5 97.5 69 97Q38 93 7 97Q2.5 97.5 3 93C7 72 8 48 5 27Z',
    closurePath: 'M6 5H70Q73 5 73 8L72.7 11.5L68.5 14L72.2 16.5L71 27H5L3.8 16.5L7.5 14L3.3 11.5L3 8Q3 5 6 5Z',
    markingsPath: 'M6 32.5H70M25 16H51M17 52H25M17 65H31M17 78H25',
  },
  bottle: {
    width: 52,
    capacityMl: 240,
    fullY: 42,
    emptyY: 96,
    bodyPath: 'M14 31H38C38 36 49 37 49 47V87Q49 97 39 97H13Q3 97 3 87V47C3 37 14 36 14 31Z',
    closurePath: 'M14.5 20C15 14 21 14 21 8A5 5 0 0 1 31 8C31 14 37 14 37.5 20ZM13 20H39Q43 20 43 24V27Q43 31 39 31H13Q9 31 9 27V24Q9 20 13 20Z',
    markingsPath: 'M12 54H20M12 67H25M12 80H20',
  },
  jar: {
    width: 72,
    capacityMl: 1000,
    fullY: 30,
    emptyY: 96,
    bodyPath: 'M17 16H55V20C55 24 69 26 69 39V84Q69 97 56 97H16Q3 97 3 84V39C3 26 17 24 17 20Z',
    closurePath: 'M17 3H55Q60 3 60 8V11Q60 16 55 16H17Q12 16 12 11V8Q12 3 17 3Z',
    markingsPath: 'M14 45H22M14 57H28M14 69H22M14 81H28',
  },
}

// A few ml stay visible as a thin layer.
const MIN_VISIBLE_FRACTION = 0.1

export function computeSurfaceY({ capacityMl, fullY, emptyY }: MilkShape, volumeMl: number): number {
  const fraction = Math.min(Math.max(volumeMl / capacityMl, MIN_VISIBLE_FRACTION), 1)
  return volumeMl > 0 ? emptyY - (emptyY - fullY) * fraction : SHAPE_HEIGHT + 2
}
