import { darkColors, lightColors, TONE_COLORS } from '@/theme/colors'

const TEXT_PAIRS = [
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textSecondary', 'accent', 'danger', 'warning']
    .flatMap(foreground => ['background', 'surface', 'surfaceMuted', 'accentMuted'].map(background => [foreground, background])),
  ['onPrimary', 'primary'],
  ['text', 'surfaceRaised'],
  ['onToast', 'toast'],
  ['toastAccent', 'toast'],
]

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => Number.parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel => channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

describe.each([['light', lightColors], ['dark', darkColors]])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    const luminances = [computeLuminance(colors[foreground]), computeLuminance(colors[background])]

    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(4.5)
  })
})
