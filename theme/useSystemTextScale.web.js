const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The browser's font size setting, which React Native's own `fontScale` does not follow. */
export const useSystemTextScale = () => scale;
