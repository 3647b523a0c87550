// react-native-webview. It draws nothing here, and a test reads its props. The library hands them straight to its native
// view, which ignores the `aria-` ones: only React Native's own components translate those.
import { createElement } from 'react';

export const WebView = (props) =>
  createElement('WebView', Object.fromEntries(Object.entries(props).filter(([name]) => !name.startsWith('aria-'))));
