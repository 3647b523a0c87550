// react-native-webview. It draws nothing here, and a test reads its props.
export const WebView = 'WebView';
