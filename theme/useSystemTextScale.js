import { useWindowDimensions } from 'react-native';

export const useSystemTextScale = () => useWindowDimensions().fontScale;
