export const LIGHT_COLORS = {
  background: '#f4f6f7',
  surface: '#ffffff',
  border: '#e2e6ea',
  controlBorder: '#cdd3da',
  inputBorder: '#8a94a0',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  text: '#111827',
  secondaryText: '#5b6472',
  /** Text on a solid `brand` or `danger` fill. */
  onSolid: '#ffffff',

  brand: '#0b5c5f',
  brandFill: '#e3f2f1',
  neutral: '#4b5563',
  neutralFill: '#eceff2',
  success: '#067647',
  successFill: '#dcfae6',
  warning: '#93370d',
  warningFill: '#fef0c7',
  danger: '#b42318',
  dangerFill: '#fee4e2',
  info: '#175cd3',
  infoFill: '#e0efff',

  header: '#083f42',
  headerTile: 'rgba(255, 255, 255, 0.1)',
  onHeader: '#ffffff',
  onHeaderSecondary: '#bfe0de',
  onHeaderSuccess: '#a6f4c5',
  onHeaderWarning: '#fedf89',
  onHeaderDanger: '#fdb5ae',

  /** The camera and the photo viewer are dark in both colour schemes. */
  media: '#0a0e12',
  mediaOverlay: 'rgba(10, 14, 18, 0.7)',
  onMedia: '#ffffff',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0e1416',
  surface: '#182023',
  border: '#2a3438',
  controlBorder: '#3f4b50',
  inputBorder: '#7b888f',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#edf1f2',
  secondaryText: '#a3afb5',
  onSolid: '#06191a',

  brand: '#6fd0cb',
  brandFill: '#143638',
  neutral: '#bcc6cb',
  neutralFill: '#263034',
  success: '#75e0a7',
  successFill: '#0f3524',
  warning: '#fec84b',
  warningFill: '#40300d',
  danger: '#fda29b',
  dangerFill: '#4a1a16',
  info: '#8ec5ff',
  infoFill: '#142d4d',

  header: '#0a2f31',
};

/** A status colour. `colors[tone]` is legible on ``colors[`${tone}Fill`]`` and on `surface`. */
export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';
