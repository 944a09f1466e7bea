import type {StatusTone} from '@dewmark/domain';

/** Every length in a PDF is in points. */
export const POINTS_PER_MM = 72 / 25.4;
export const PAGE_WIDTH = 210 * POINTS_PER_MM;
export const PAGE_HEIGHT = 297 * POINTS_PER_MM;
export const TOP_MARGIN = 48;
export const BOTTOM_MARGIN = 62;
export const SIDE_MARGIN = 45;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;

export const COLORS = {
  brand: '#0b5c5f',
  brandFill: '#e3f2f1',
  header: '#083f42',
  onHeader: '#ffffff',
  background: '#f4f6f7',
  border: '#e2e6ea',
  text: '#111827',
  secondaryText: '#5b6472',
  markup: '#fec84b',
} as const;

export const TONE_COLORS: Record<StatusTone, {color: string; fill: string}> = {
  neutral: {color: COLORS.secondaryText, fill: COLORS.background},
  success: {color: '#067647', fill: '#dcfae6'},
  warning: {color: '#93370d', fill: '#fef0c7'},
  danger: {color: '#b42318', fill: '#fee4e2'},
};

export type FontWeight = 'regular' | 'semibold';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: string;
}

export const TEXT_STYLES = {
  title: {weight: 'semibold', size: 24, lineHeight: 30, color: COLORS.text},
  metric: {weight: 'semibold', size: 16, lineHeight: 22, color: COLORS.text},
  heading: {weight: 'semibold', size: 14, lineHeight: 20, color: COLORS.brand},
  subheading: {weight: 'semibold', size: 10.5, lineHeight: 15, color: COLORS.text},
  body: {weight: 'regular', size: 10, lineHeight: 15, color: COLORS.text},
  cell: {weight: 'regular', size: 9, lineHeight: 13, color: COLORS.text},
  cellTitle: {weight: 'semibold', size: 9, lineHeight: 13, color: COLORS.text},
  caption: {weight: 'regular', size: 8, lineHeight: 13, color: COLORS.secondaryText},
  badge: {weight: 'semibold', size: 7.5, lineHeight: 13, color: COLORS.text},
  columnLabel: {weight: 'semibold', size: 7, lineHeight: 9.5, color: COLORS.secondaryText},
} as const satisfies Record<string, TextStyle>;
