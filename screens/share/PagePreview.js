import { View } from 'react-native';
import { useCardWidth } from '../../components/useCardWidth';
import { useColors } from '../../theme/useColors';
import HtmlView from './HtmlView';

const PAGE_SHAPE = 1.35;

/** The very page that will be printed, in a window that scrolls. */
export default function PagePreview({ html }) {
  const width = useCardWidth() - 2;
  const frame = { borderWidth: 1, borderColor: useColors().divider, overflow: 'hidden' };
  return (
    <View testID="report-page" style={frame}>
      <HtmlView html={html} label="The report" width={width} height={Math.round(width * PAGE_SHAPE)} />
    </View>
  );
}
