import { useId } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated'
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg'

import { useTheme } from '@/hooks/use-theme'
import { TONE_COLORS } from '@/theme/colors'

import { computeSurfaceY, MILK_SHAPES, SHAPE_HEIGHT } from './milk-shapes'

import type { Container } from './milk-shapes'
import type { Tone } from '@/theme/colors'
import type { ReactNode } from 'react'

interface MilkDrawingProps {
  container: Container
  tone: Tone
  volumeMl: number
  height: number
  /** Lets the milk rise to a new volume. Leave it off in lists, which recycle their rows. */
  isAnimated?: boolean
}

interface MilkProps {
  width: number
  surfaceY: number
  color: string
}

const AnimatedPath = Animated.createAnimatedComponent(Path)

function buildMilkPath(width: number, surfaceY: number): string {
  'worklet'
  return `M0 ${surfaceY}Q${width / 4} ${surfaceY - 4} ${width / 2} ${surfaceY}T${width} ${surfaceY}V110H0Z`
}

function RisingMilk({ width, surfaceY, color }: MilkProps): ReactNode {
  const animatedY = useDerivedValue(() => withTiming(surfaceY, { duration: 400 }))
  const animatedProps = useAnimatedProps(() => ({ d: buildMilkPath(width, animatedY.value) }))
  return <AnimatedPath animatedProps={animatedProps} fill={color} />
}

/** A bag, bottle or jar whose milk level shows `volumeMl`. Decorative: the caller states the volume in text. */
export function MilkDrawing({ container, tone, volumeMl, height, isAnimated }: MilkDrawingProps): ReactNode {
  const { colors } = useTheme()
  const clipId = useId()
  const shape = MILK_SHAPES[container]
  const { foreground, background } = TONE_COLORS[tone]
  const surfaceY = computeSurfaceY(shape, volumeMl)
  const scale = height / SHAPE_HEIGHT
  // Lines grow more slowly than the drawing: about 1.4 pt in a row and 3 pt on the Pitcher screen.
  const strokeWidth = (0.9 + scale * 1.1) / scale

  return (
    <View aria-hidden>
      <Svg width={shape.width * scale} height={height} viewBox={`0 0 ${shape.width} ${SHAPE_HEIGHT}`}>
        <Defs><ClipPath id={clipId}><Path d={shape.bodyPath} /></ClipPath></Defs>
        <Path d={shape.bodyPath} fill={colors.surface} />
        <G clipPath={`url(#${clipId})`}>
          {isAnimated
            ? <RisingMilk width={shape.width} surfaceY={surfaceY} color={colors.milkFill} />
            : <Path d={buildMilkPath(shape.width, surfaceY)} fill={colors.milkFill} />}
        </G>
        <G fill="none" stroke={colors[foreground]} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={shape.bodyPath} />
          <Path d={shape.closurePath} fill={colors[background]} />
          <Path d={shape.markingsPath} />
        </G>
      </Svg>
    </View>
  )
}
