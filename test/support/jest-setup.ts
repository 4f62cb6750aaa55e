import 'react-native-gesture-handler/jestSetup';

// Under Jest there is no manifest from which to read the app's scheme.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `app.fernleaf.campus://${path}`,
}));
