const isOn = (flag) => flag === '1' || flag === 'true';

/** What is fixed when the app is built. */
export const appConfig = {
  regionFeaturesDisabled: isOn(process.env.EXPO_PUBLIC_REGION_FEATURES_DISABLED),
  demo: isOn(process.env.EXPO_PUBLIC_DEMO),
};
