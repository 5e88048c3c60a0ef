export const DISCLAIMER = 'Milkwell is an organisation tool, not a medical device. Storage limits are based on CDC guidance; '
  + 'a premature or ill baby may need stricter ones. For advice, ask a health professional.'
