import { useContext } from 'react';
import { PaletteContext } from './ThemeProvider';

export const useColors = () => useContext(PaletteContext);
