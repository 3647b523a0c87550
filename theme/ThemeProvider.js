import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { DAY, NIGHT } from './palettes';
import { useSystemTextScale } from './useSystemTextScale';

export const PaletteContext = createContext(DAY);
export const TextScaleContext = createContext(1);

/** Listens to the phone's settings once, so that each piece of text does not have to. */
export default function ThemeProvider({ children }) {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? NIGHT : DAY}>
      <TextScaleContext value={useSystemTextScale()}>{children}</TextScaleContext>
    </PaletteContext>
  );
}
