import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { BackHandler, Linking, Platform } from 'react-native';
import { credentialHeaders, keepToken } from '@/device/credentials';
import { largeStorage, shelfOf } from '@/device/shelf';
import { KEPT_EVERY_MS } from '@/offline/entry';
import { openField, patiently, press, shown } from './fieldApp';
import * as phone from './phone';

const onSite = { job: { status: 'in_progress' } };
const android = Platform.OS === 'android';
const recorded = { type: android ? 'audio/aac' : 'audio/mp4' };
const refused = { granted: false, canAskAgain: false };
const { start: startSpeech } = phone.speech.ExpoSpeechRecognitionModule;
const eventually = (check) => waitFor(check, patiently);
const onDisk = async (userId) => (await shelfOf(userId).list()).sort((a, b) => a.order - b.order);
const fileOf = ({ file }) => new File(Paths.document, 'outbox', file.name);
const isTracking = (expected) =>
  eventually(async () =>
    expect(await phone.location.hasStartedLocationUpdatesAsync()).toBe(expected),
  );

beforeEach(() => jest.clearAllMocks());

test('the position goes once a minute after consent, and a break stops it', async () => {
  const { job, sentTo } = openField('/today');
  await press('Start route');
  await shown(/deleted after 30 days/);
  expect(phone.location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Share');
  await isTracking(true);

  const [task, options] = phone.location.startLocationUpdatesAsync.mock.lastCall;
  expect(options).toMatchObject({
    timeInterval: 60_000,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Your position is shared' },
  });
  const start = Date.now();
  const coords = { latitude: 48.86, longitude: 2.36, accuracy: 12 };
  for (const seconds of [0, 1, 30, 60]) {
    await act(() =>
      phone.tasks[task]({ data: { locations: [{ coords, timestamp: start + seconds * 1000 }] } }),
    );
  }
  expect(sentTo('POST /location-fixes')).toMatchObject([
    { interventionId: job.id },
    { accuracyM: 12 },
  ]);

  await press('Start break');
  await isTracking(false);
  await press('End break');
  await isTracking(true);
  fireEvent.press(screen.getByRole('switch', { name: 'Share my position' }));
  await isTracking(false);
});

test('with location refused the job goes on, and its address opens the phone’s navigation', async () => {
  phone.location.requestForegroundPermissionsAsync.mockResolvedValueOnce(refused);
  phone.location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not authorized'));
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openField('/today');
  await press('Start route');
  await press('Share');
  await shown(/Location is off or not allowed/);
  fireEvent.press(screen.getByRole('link', { name: /^Navigate to/ }));
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(Platform.OS === 'ios' ? /maps\.apple.*Oberkampf/ : /^geo:.*Oberkampf/),
  );
  await press('Arrived, start work');
  await shown(/^Still needed/);
});

test('a job that the office set under way shares nothing', async () => {
  openField('/today', { job: { status: 'en_route', enRouteAt: new Date().toISOString() } });
  await shown('Your position is not shared');
  expect(phone.location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the background task raises an emergency once, on its own channel, and keeps the days', async () => {
  const { answers } = openField('/today', {
    answers: { 'GET /inbox': { items: [], nextCursor: null } },
  });
  await shown('Burst pipe');
  await eventually(async () => expect(await largeStorage.getItem('days')).toContain('Burst pipe'));
  screen.unmount();

  answers['GET /inbox'] = {
    items: [{ id: 'n1', title: 'Gas smell', body: '', priority: 'high', link: '/jobs/1' }],
  };
  const [task] = phone.backgroundTask.registerTaskAsync.mock.lastCall;
  for (let wake = 0; wake < 2; wake++) {
    jest.advanceTimersByTime(15 * 60_000);
    expect(await phone.tasks[task]()).toBe(phone.backgroundTask.BackgroundTaskResult.Success);
  }
  expect(phone.notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Gas smell' }, trigger: android ? { channelId: 'emergencies' } : null }],
  ]);
  expect(phone.notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(android ? 2 : 0);
});

test('the notification that launched the app opens its screen', async () => {
  const content = { data: { id: 'n1', link: '/sync' } };
  phone.notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  openField('/');
  expect(await shown(/goes by itself when the signal returns/)).toBeOnTheScreen();
});

test('every tab of a job opens, and its labour leaves out the break', async () => {
  const minutesAgo = (count) => new Date(Date.now() - count * 60_000).toISOString();
  openField('/jobs/:id', {
    job: { status: 'in_progress', arrivedAt: minutesAgo(70), customerName: 'Fournil des Lilas' },
    breaks: [{ start: minutesAgo(40), end: minutesAgo(15) }],
  });
  await shown('Take an after photo');
  for (const [name, words] of [
    ['Report', 'Dictate'],
    ['Checklist', 'Equipment'],
    ['Signature', 'Collect the signature'],
    ['Materials', /^4[456]\smin$/],
  ]) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await shown(words)).toBeOnTheScreen();
  }
});

test('shots are shrunk and kept in files, with the torch at hand', async () => {
  const { userId } = openField('/jobs/:id', onSite);
  await press('Take an after photo');
  await shown(/The camera is not starting/);
  act(() => phone.camera.CameraView.mock.lastCall[0].onCameraReady());
  await press('Turn the torch on');
  expect(phone.camera.CameraView.mock.lastCall[0].enableTorch).toBe(true);
  await press('Take the photo');
  await shown('1 photo saved');

  expect(phone.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
  expect(await fileOf((await onDisk(userId))[0]).text()).toBe('bytes of small.jpg');
  expect(new File(Paths.cache, 'shot.jpg').exists).toBe(false);

  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Take the photo');
  await shown(/no room left/);
  expect(await onDisk(userId)).toHaveLength(1);
});

test('a refused camera or microphone says why, links to settings, and leaves typing', async () => {
  phone.camera.Camera.requestCameraPermissionsAsync.mockResolvedValueOnce(refused);
  phone.audio.requestRecordingPermissionsAsync.mockResolvedValueOnce(refused);
  const { userId } = openField('/jobs/:id', onSite);
  await press('Take an after photo');
  await shown('The camera is not allowed');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Done');

  fireEvent.press(screen.getByRole('tab', { name: 'Report' }));
  await press('Dictate');
  await shown('The microphone is not allowed');
  for (const text of ['J', 'Jo', 'Joint'])
    fireEvent.changeText(screen.getByLabelText('What was done'), text);
  await eventually(async () =>
    expect(await onDisk(userId)).toMatchObject([{ action: { text: 'Joint' } }]),
  );
});

test('speech is kept as it comes, transcribed only after consent, and never beside the recorder', async () => {
  const { userId } = openField('/jobs/:id?tab=report', onSite);
  await press('Dictate');
  await press('Record only');
  await shown('Stop and save');
  await act(() => jest.advanceTimersByTimeAsync(KEPT_EVERY_MS));
  expect(await onDisk(userId)).toMatchObject(android ? [{ unfinished: true, file: recorded }] : []);
  await press('Stop and save');
  await shown(/^Dictated at/);
  expect(startSpeech).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('switch', { name: 'Write out my dictation' }));
  await press('Dictate');
  await shown(/Your words appear here/);
  act(() => phone.hear('result', { isFinal: true, results: [{ transcript: 'Joint replaced.' }] }));
  act(() => phone.hear('result', { isFinal: false, results: [{ transcript: ' No leak' }] }));
  await shown('Joint replaced. No leak');
  expect(phone.recorder.record).toHaveBeenCalledTimes(1);
  await act(() => jest.advanceTimersByTimeAsync(KEPT_EVERY_MS));
  expect((await onDisk(userId))[1]).toMatchObject({
    unfinished: true,
    action: { text: 'Joint replaced. No leak' },
  });

  // The recogniser gives up, and the recorder takes over.
  await act(async () => phone.speech.ExpoSpeechRecognitionModule.stop());
  await press('Stop and save');
  await eventually(async () =>
    expect(await onDisk(userId)).toMatchObject([
      { file: recorded },
      { file: { type: 'audio/wav' }, action: { text: 'Joint replaced. No leak' } },
      { file: recorded },
    ]),
  );
});

test('an empty pad is refused, Back asks first, and strokes are kept as a file', async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  const { userId } = openField('/jobs/:id/sign', onSite);
  fireEvent.changeText(await screen.findByLabelText('Signer’s name', {}, patiently), 'Anne Morel');
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 350, height: 600 } },
  });
  await press('Confirm the signature');
  await shown('Sign in the box before confirming.');

  const fromCanvas = (data) =>
    act(async () => phone.webView.WebView.mock.lastCall[0].onMessage({ nativeEvent: { data } }));
  await fromCanvas('BEGIN');
  if (android) act(() => void onBack.mock.lastCall[1]());
  else await press('Close');
  await press('Keep editing');
  await press('Confirm the signature');
  await fromCanvas(`data:image/png;base64,${btoa('strokes')}`);
  await eventually(async () =>
    expect(await onDisk(userId)).toMatchObject([{ action: { signerName: 'Anne Morel' } }]),
  );
  expect(await fileOf((await onDisk(userId))[0]).text()).toBe('strokes');
});

test('the token is in secure storage, readable by background tasks', async () => {
  await keepToken('secret');
  expect(phone.secureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: 'after first unlock',
  });
  await keepToken(null);
  expect(credentialHeaders()).toEqual({});
});
