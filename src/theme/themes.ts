export type ToneName = 'orange' | 'blue' | 'green' | 'gray' | 'amber' | 'red' | 'violet' | 'teal';

const LIGHT_COLORS = {
  background: '#F4F3F1',
  surface: '#FFFFFF',
  input: '#F7F5F2',
  controlBorder: '#CFC8BF',
  text: '#1C1917',
  secondaryText: '#6B645E',
  border: '#E7E3DE',
  accent: '#F58220',
  onAccent: '#1C1917',
  neutral: '#3B322D',
  onNeutral: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  toggleOff: '#8C847D',
  tabBar: '#3B322D',
  glow: '#F3B07A',
  scrim: 'rgba(20, 18, 16, 0.55)',
};

/** For surfaces that are dark in both themes: the tab bar, the cameras and the photo viewer. */
export const OVERLAY_COLORS = {
  background: '#141210',
  text: '#FFFFFF',
  secondaryText: '#D6D3D1',
  control: 'rgba(255, 255, 255, 0.14)',
  controlOnCamera: 'rgba(74, 67, 62, 0.85)',
  selected: '#FFB877',
  success: '#4ADE9F',
} as const;

export interface Theme {
  isDark: boolean;
  colors: typeof LIGHT_COLORS;
  tones: Record<ToneName, { text: string; fill: string }>;
  glowOpacity: number;
  cardShadow: string;
  floatingShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    orange: { text: '#A34A00', fill: '#FDEEDF' },
    blue: { text: '#1D4ED8', fill: '#E6EEFE' },
    green: { text: '#047857', fill: '#E3F6EC' },
    gray: { text: '#57534E', fill: '#ECE9E4' },
    amber: { text: '#8A5A00', fill: '#FFF4D6' },
    red: { text: '#BE123C', fill: '#FFE9EC' },
    violet: { text: '#6D28D9', fill: '#F0EAFE' },
    teal: { text: '#0F766E', fill: '#DFF5F2' },
  },
  glowOpacity: 0.42,
  cardShadow: '0 2px 10px rgba(59, 50, 45, 0.04)',
  floatingShadow: '0 8px 24px rgba(59, 50, 45, 0.22)',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#141210',
    surface: '#1F1C1A',
    input: '#2A2623',
    controlBorder: '#57504A',
    text: '#FAFAF9',
    secondaryText: '#A8A29E',
    border: '#35302C',
    accent: '#F58220',
    onAccent: '#1C1917',
    neutral: '#FAFAF9',
    onNeutral: '#1C1917',
    selectedSegment: '#57504A',
    toggleOff: '#6F6760',
    tabBar: '#332D29',
    glow: '#C86800',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    orange: { text: '#FFAD66', fill: '#3D2814' },
    blue: { text: '#93B4FF', fill: '#1E2A47' },
    green: { text: '#4ADE9F', fill: '#14332A' },
    gray: { text: '#D6D3D1', fill: '#332F2B' },
    amber: { text: '#FBBF24', fill: '#3A2E10' },
    red: { text: '#FDA4AF', fill: '#421C25' },
    violet: { text: '#C4B5FD', fill: '#2E2447' },
    teal: { text: '#5EEAD4', fill: '#123532' },
  },
  glowOpacity: 0.26,
  cardShadow: '0 2px 10px rgba(0, 0, 0, 0.2)',
  floatingShadow: '0 8px 24px rgba(0, 0, 0, 0.55)',
};
