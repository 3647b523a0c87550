import { Platform } from 'react-native';

/**
 * A mounted Svg as a PNG in base64. `pixels` is its size on screen in pixels, and `points` the same in points: iOS
 * takes the size that it is given for the canvas alone, and draws at the size on screen.
 */
export const captureSvg = (svg, { points, pixels }) =>
  new Promise((resolve) => svg.toDataURL(resolve, Platform.OS === 'ios' ? points : pixels));
