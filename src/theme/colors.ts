/** Colours that are the same in both themes. */
const fixedColors = {
  tabBar: '#21202B',
  tabActive: '#45DDB2',
  tabInactive: '#B9B8C6',
  gradientStart: '#006B52',
  gradientEnd: '#00846F',
  actionStart: '#009570',
  actionEnd: '#12C9A7',
  /** Text and icons on a gradient, a photo or the camera. */
  onDark: '#FFFFFF',
  onDarkTrack: 'rgba(255, 255, 255, 0.25)',
  viewer: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
  tile: '#43307F',
  tileBorder: '#34245F',
  tileYellow: '#FFD84D',
  tileBlue: '#5CC8FF',
  tileGreen: '#7FE3A6',
  tileOrange: '#FFB070',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  input: '#F4F4F4',
  /** The selected segment on an `input` track. */
  raised: '#FFFFFF',
  border: '#E6EAE8',
  text: '#101614',
  muted: '#5B6660',
  button: '#2D2D2D',
  onButton: '#FFFFFF',
  primary: '#00795C',
  onPrimary: '#FFFFFF',
  /** `primary` on a `button` ground. */
  inversePrimary: '#45DDB2',
  primaryContainer: '#E2F6EF',
  error: '#B3261E',
  errorContainer: '#FDECEA',
  warning: '#835500',
  warningContainer: '#FFF3D6',
  info: '#1F5FA8',
  infoContainer: '#E7F0FC',
  accent: '#5F45B8',
  accentContainer: '#EFEAFC',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0F1413',
  card: '#1A211F',
  input: '#252D2B',
  raised: '#3A4542',
  border: '#2C3633',
  text: '#EEF3F1',
  muted: '#A2B0AA',
  button: '#EEF3F1',
  onButton: '#101614',
  primary: '#45DDB2',
  onPrimary: '#06251C',
  inversePrimary: '#00694F',
  primaryContainer: '#12352C',
  error: '#FF9A90',
  errorContainer: '#3B1B18',
  warning: '#F5C661',
  warningContainer: '#372B0E',
  info: '#8EBDF7',
  infoContainer: '#152A44',
  accent: '#B3A4F7',
  accentContainer: '#2A2347',
};

export const STAGE_COLORS = {
  seed: '#A1795A',
  seedling: '#9BD06B',
  vegetative: '#2E9E5B',
  flowering: '#F2C230',
  fruiting: '#F08A24',
  ripening: '#E0492F',
  harvesting: '#8E4FC7',
  completed: '#8A9590',
};

/** The calendar's dots, in the hue of each task type's icon. */
export const TASK_TYPE_COLORS = {
  watering: '#3B8BEB',
  fertilizing: '#A55FE0',
  pruning: '#2E9E5B',
  pestControl: '#E0492F',
  harvesting: '#F0A024',
  other: '#8A9590',
};

/** Pairs of foreground and background with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'input' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  accent: { foreground: 'accent', background: 'accentContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** The colours of chart series, in order. */
export const SERIES_COLORS: readonly ColorName[] = [
  'primary',
  'accent',
  'warning',
  'info',
  'error',
  'muted',
];
