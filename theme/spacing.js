export const SPACE = { tight: 8, gap: 15, gutter: 20 };
export const RADIUS = { button: 12, card: 15, hero: 20 };
export const TOUCH = 44;
/** Of the header on Android, which the browser's follows. */
export const HEADER_HEIGHT = 56;
/** The widest phone. A browser window shows the app at this width. */
export const APP_WIDTH = 440;
export const SHADOW = '0 2px 4px #0000001A';
