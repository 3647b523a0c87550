// The little of React Native that the services use.
export { PermissionsAndroid } from '../../tests/fakes/blePlx';

export const Platform = { OS: 'ios' };
export const Linking = {};
