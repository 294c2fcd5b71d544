/** The background and foreground palette keys of tags and notices. */
export const TONES = {
  neutral: { fill: 'surface', color: 'text' },
  raised: { fill: 'surfaceRaised', color: 'textMuted' },
  success: { fill: 'successContainer', color: 'success' },
  warning: { fill: 'warningContainer', color: 'warning' },
  error: { fill: 'primaryContainer', color: 'error' },
}
