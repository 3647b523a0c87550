// What the screens need beyond nativeModules.js.
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  default: require('../fakes/blePlx').PermissionsAndroid,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('../fakes/modal'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => require('../fakes/svgCapture'));
// jest-expo puts a mock of its own over this fake.
jest.unmock('expo-file-system/legacy');

// There is no layout pass here, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(140),
  };
});

// A phone's views have this, and React Native's mock of them lacks it. Here all of them are in sight.
require('react-native').View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, right: 360, bottom: 640 });
