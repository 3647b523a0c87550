const iosOnly = { platforms: { android: null } };

module.exports = {
  dependencies: {
    '@kingstinct/react-native-healthkit': iosOnly,
    'react-native-nitro-modules': iosOnly,
    // Only keeps the database out of iCloud; on Android it would bring network and storage permissions.
    'react-native-blob-util': iosOnly,
    // Only runs the foreground service. iOS records in the background without one.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
