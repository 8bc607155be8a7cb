// Stand-ins for the native side of a phone, written from each library's types.
import { randomUUID, webcrypto } from 'node:crypto';

const allowed = () => jest.fn(async () => ({ granted: true, canAskAgain: true }));
const done = () => jest.fn(async () => undefined);

export function temporaryFile(name: string) {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, name);
  file.write(`bytes of ${name}`);
  return file.uri;
}

export const crypto = { randomUUID, getRandomValues: (bytes) => webcrypto.getRandomValues(bytes) };

export const tasks = {};
export const taskManager = { defineTask: (name, run) => void (tasks[name] = run) };
export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: done(),
};

const secrets = new Map();
export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItem: (key) => secrets.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
  deleteItemAsync: async (key) => void secrets.delete(key),
};

let tracking = false;
export const location = {
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: allowed(),
  hasStartedLocationUpdatesAsync: async () => tracking,
  startLocationUpdatesAsync: jest.fn(async () => void (tracking = true)),
  stopLocationUpdatesAsync: async () => void (tracking = false),
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5, MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: done(),
  getPermissionsAsync: allowed(),
  requestPermissionsAsync: allowed(),
  scheduleNotificationAsync: done(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
};

export const camera = {
  Camera: { requestCameraPermissionsAsync: allowed(), getCameraPermissionsAsync: allowed() },
  CameraView: jest.fn(({ ref }) => {
    ref.current = { takePictureAsync: async () => ({ uri: temporaryFile('shot.jpg') }) };
    return null;
  }),
};

export const webView = {
  WebView: jest.fn(({ ref }) => {
    ref.current = { injectJavaScript: jest.fn() };
    return null;
  }),
};

export const resize = jest.fn();
const picture = {
  width: 4000,
  height: 3000,
  saveAsync: async () => ({ uri: temporaryFile('small.jpg') }),
  release: jest.fn(),
};
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ resize, renderAsync: async () => picture, release: jest.fn() }),
  },
};

export const recorder = {
  uri: null,
  prepareToRecordAsync: async () => void (recorder.uri = temporaryFile('voice')),
  record: jest.fn(),
  stop: done(),
};
export const audio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: allowed(),
  setAudioModeAsync: done(),
  useAudioRecorder: () => recorder,
  useAudioPlayer: () => ({ play: jest.fn(), pause: jest.fn(), seekTo: done() }),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 0 }),
};

const speechListeners = {};
export const hear = (event: string, payload = null) => speechListeners[event](payload);
export const speech = {
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: () => true,
    supportsRecording: () => true,
    supportsOnDeviceRecognition: () => false,
    requestPermissionsAsync: allowed(),
    addListener: (event, listener) => {
      speechListeners[event] = listener;
      return { remove: () => void (speechListeners[event] = jest.fn()) };
    },
    start: jest.fn(),
    stop: () => {
      hear('audioend', { uri: temporaryFile('speech.wav') });
      hear('end');
    },
  },
};
