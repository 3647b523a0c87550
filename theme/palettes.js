export const GRADIENT = ['#FF6B00', '#FFB800', '#00CFC1'];

const TEAL = '#008392';

/**
 * `accent` is for text, icons and lines. `button` is the same hue as a fill, and `onButton` is the text on it, on the
 * header and on the dock while recording. `onFill` is the text on any other fill.
 */
export const DAY = {
  isNight: false,
  page: '#FFB800',
  onPage: '#1E1E2E',
  surround: '#1E1E2E',
  card: '#FFFFFFF2',
  solidCard: '#FFFFFF',
  border: '#FFFFFF00',
  divider: '#DDE3E6',
  inset: '#EDF3F4',
  value: '#2C3E50',
  dim: '#808D9A',
  label: '#697576',
  alarm: '#D32B1A',
  accent: '#007F8D',
  button: TEAL,
  headerBar: TEAL,
  recording: TEAL,
  onButton: '#FFFFFF',
  onFill: '#FFFFFF',
  connected: '#2D8827',
  disconnected: '#687A7C',
  notice: '#FFF3CD',
  onNotice: '#856404',
  scrim: '#00000080',
};

export const NIGHT = {
  isNight: true,
  page: '#0A0A1E',
  onPage: '#FFFFFF',
  surround: '#000000',
  card: '#1E1E2E',
  solidCard: '#1E1E2E',
  border: '#2A2A3E',
  divider: '#34344A',
  inset: '#2A2A3E',
  value: '#FFFFFF',
  dim: '#77778A',
  label: '#AAAAAA',
  alarm: '#FF6B6B',
  accent: '#00D4FF',
  button: '#0E7490',
  headerBar: '#1E1E2E',
  recording: '#0B5566',
  onButton: '#FFFFFF',
  onFill: '#0A0A1E',
  connected: '#4ADE80',
  disconnected: '#AAAAAA',
  notice: '#3F362C',
  onNotice: '#FBBF24',
  scrim: '#000000B3',
};

/** For Live beside a bed: as faint as it can be while it is still readable. */
export const DIMMED = {
  ...NIGHT,
  page: '#000000',
  card: '#000000',
  solidCard: '#000000',
  inset: '#000000',
  notice: '#000000',
  value: '#767676',
  label: '#767676',
  onNotice: '#767676',
  alarm: '#E5484D',
  onFill: '#000000',
};

/** For paper. Printed in black and white, a line past its limit is still darker than the rest. */
export const PRINT = { ...DAY, value: '#14202B', label: '#4A5556', divider: '#D0D7DA', alarm: '#6E1207' };
