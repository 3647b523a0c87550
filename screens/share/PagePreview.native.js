import { WebView } from 'react-native-webview';
import { PREVIEW_SHAPE } from '../../rules/sharing/reportStyle';

/** The very page that will be printed, to scroll and pinch. It runs no script, keeps nothing, and knows no `aria-` props. */
export default function PagePreview({ html }) {
  return (
    <WebView
      testID="report-page"
      accessibilityLabel="The report"
      source={{ html }}
      containerStyle={{ flex: 0, width: '100%', aspectRatio: 1 / PREVIEW_SHAPE }}
      javaScriptEnabled={false}
      incognito
      dataDetectorTypes={['none']}
      nestedScrollEnabled
      textZoom={100}
    />
  );
}
