export interface Tone {
  /** Face of a card or button. */
  base: string;
  /** Bottom edge of a card or button. */
  edge: string;
  /** Pale background. */
  tint: string;
  /** Text, glyphs and icons on white or on the tint. */
  text: string;
}

export const TONES = {
  pink: {base: '#FF6B9A', edge: '#DB4A7B', tint: '#FFE3EC', text: '#C22560'},
  teal: {base: '#4ECDC4', edge: '#2BA39A', tint: '#DBF6F3', text: '#0F766E'},
  blue: {base: '#4DABF7', edge: '#2B86D3', tint: '#DDEEFE', text: '#1868B5'},
  green: {base: '#51CF66', edge: '#34A548', tint: '#DFF7E3', text: '#217A33'},
  yellow: {base: '#FFD43B', edge: '#E0AC0F', tint: '#FFF5CF', text: '#8A6500'},
  orange: {base: '#FF9F43', edge: '#DB7A1C', tint: '#FFEBD6', text: '#AD5105'},
  purple: {base: '#A98DFB', edge: '#7450DB', tint: '#EBE4FE', text: '#6741D9'},
  coral: {base: '#FF8787', edge: '#DE6060', tint: '#FFE5E5', text: '#BE3232'},
  white: {base: '#FFFFFF', edge: '#D5DDE8', tint: '#F1F4F9', text: '#2D3748'},
  sand: {base: '#FFF0CB', edge: '#E8CD93', tint: '#FFFBF0', text: '#7A4A28'},
} as const satisfies Record<string, Tone>;

export const TONE_CYCLE: readonly Tone[] = [
  TONES.pink,
  TONES.orange,
  TONES.green,
  TONES.teal,
  TONES.blue,
  TONES.purple,
];

/** Gives neighbouring items of a list different tones. */
export function getToneAt(index: number): Tone {
  return TONE_CYCLE[index % TONE_CYCLE.length];
}

export const COLORS = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  border: '#E2E8F0',
  text: '#2D3748',
  textSecondary: '#4A5568',
  /** At least 4.5:1 on the base of every tone. */
  textOnTone: '#1F2735',
  scrim: 'rgba(22, 58, 92, 0.72)',
  highlight: 'rgba(255, 255, 255, 0.42)',
  statBlue: '#DBEAFE',
  statYellow: '#FEF3C7',
  statGreen: '#D1FAE5',
} as const;

/** PostScript names. Android loses the font when a style sets fontWeight. */
export const FONTS = {
  heading: 'Baloo2-Bold',
  body: 'Quicksand-SemiBold',
  bodyBold: 'Quicksand-Bold',
  thaana: 'NotoSansThaana-Medium',
} as const;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADII = {sm: 14, md: 20, lg: 26, xl: 30, round: 999} as const;

/** Height of the bottom edge that a card sinks into when pressed. */
export const EDGE_HEIGHT = 6;
export const SMALL_EDGE_HEIGHT = 4;

/** Separates a white surface from the page. */
export const OUTLINE = {borderWidth: 1.5, borderColor: COLORS.border} as const;

export const DISABLED_OPACITY = 0.45;

/** Scale of a pressed target that has no edge to sink into. */
export const PRESSED_SCALE = 0.93;

export const SHADOW = '0px 4px 10px rgba(45, 55, 72, 0.12)';

export const SPRING = {damping: 12, stiffness: 220, mass: 0.8} as const;
