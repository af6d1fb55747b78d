module.exports = {
  dependencies: {
    // Linking would only add a second copy of the icon font, which the app loads with its others.
    '@react-native-vector-icons/material-design-icons': { platforms: { android: null, ios: null } },
  },
};
