import { useContext } from 'react';
import { TextScaleContext } from './ThemeProvider';

export const useTextScale = () => useContext(TextScaleContext);
