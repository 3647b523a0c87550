// The native side of react-native-svg's `toDataURL`. In place of a PNG it gives, as JSON, the size in pixels of the
// `canvas` and of the `drawing` on it.
import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

const inPixels = ({ width, height }) => [width, height].map((points) => Math.trunc(points) * PixelRatio.get());

/** Android takes pixels, and scales the drawing to them. iOS takes points, and draws at the view's own size. */
function toDataURL(_handle, size, callback) {
  const { props } = screen.getByTestId('report-image').find(({ type }) => String(type).startsWith('RNSVGSvgView'));
  const asked = [size.width, size.height];
  const picture =
    Platform.OS === 'ios' ? { canvas: inPixels(size), drawing: inPixels(props) } : { canvas: asked, drawing: asked };
  callback(Buffer.from(JSON.stringify(picture)).toString('base64'));
}

export default { toDataURL };
