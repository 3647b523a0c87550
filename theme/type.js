import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_700Bold };

export const FONT = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };

/** `maxScale` is how far each size follows the phone's text size. Sizes that are large already grow least. */
export const TYPE = {
  hero: { size: 56, line: 62, bold: true, maxScale: 1 },
  result: { size: 48, line: 54, bold: true, maxScale: 1 },
  tile: { size: 32, line: 38, bold: true, maxScale: 1.5 },
  title: { size: 28, line: 34, bold: true, maxScale: 1.25 },
  section: { size: 20, line: 26, bold: true, maxScale: 1.6 },
  body: { size: 16, line: 22, maxScale: 2 },
  label: { size: 14, line: 19, maxScale: 2 },
  caption: { size: 12, line: 16, maxScale: 2 },
  // For what never scrolls away, which would otherwise leave no room for what does.
  header: { size: 20, line: 26, bold: true, maxScale: 1.1 },
  bar: { size: 14, line: 19, maxScale: 1.4 },
  barCaption: { size: 12, line: 16, maxScale: 1.4 },
};

/** From this text size up, things that stood side by side are stacked. */
export const LARGE_TEXT = 1.3;
