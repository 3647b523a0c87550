import { useColorScheme } from 'react-native';
import { DAY, NIGHT } from './palettes';

export const useColors = () => (useColorScheme() === 'dark' ? NIGHT : DAY);
