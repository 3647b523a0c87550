// The little of React Native that the services use.
export { PermissionsAndroid } from './blePlx';

export const Platform = { OS: globalThis.PHONE_OS ?? 'ios' };
export const Linking = { openURL: async () => {} };
