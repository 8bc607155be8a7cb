import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@/api/live', () => ({ followLive: () => () => undefined }));

jest.mock('expo-audio', () => jest.requireActual('./phone').audio);
jest.mock('expo-background-task', () => jest.requireActual('./phone').backgroundTask);
jest.mock('expo-camera', () => jest.requireActual('./phone').camera);
jest.mock('expo-crypto', () => jest.requireActual('./phone').crypto);
jest.mock('expo-image-manipulator', () => jest.requireActual('./phone').imageManipulator);
jest.mock('expo-location', () => jest.requireActual('./phone').location);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-notifications', () => jest.requireActual('./phone').notifications);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-speech-recognition', () => jest.requireActual('./phone').speech);
jest.mock('expo-task-manager', () => jest.requireActual('./phone').taskManager);
jest.mock('react-native-webview', () => jest.requireActual('./phone').webView);
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePicker');
