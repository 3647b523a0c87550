import { WebView } from 'react-native-webview';

/** It can be pinched. It runs no script, and keeps nothing. Its native view knows no `aria-` props. */
export default function HtmlView({ html, label, width, height }) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      containerStyle={{ flex: 0, width, height }}
      javaScriptEnabled={false}
      incognito
      dataDetectorTypes={['none']}
      nestedScrollEnabled
      textZoom={100}
    />
  );
}
