import { http } from '@/api/http';
import { keepFile, keptFileUri } from '@/device/keptFiles';
import { keepPictures, keptPictureUri } from '@/offline/keptPictures';
import { temporaryFile } from './phone';

const answer = { data: new ArrayBuffer(4) };
const fetched = jest.spyOn(http, 'request');
const areKept = async (...keys) => (await Promise.all(keys.map(keptPictureUri))).map(Boolean);

beforeEach(() => fetched.mockClear().mockResolvedValue(answer));

test('a picture is fetched once, and goes when no longer wanted, unlike unsent work', async () => {
  await keepFile('unsent', temporaryFile('shot.jpg'));
  await keepPictures(['old', 'staying']);
  await keepPictures(['staying', 'new']);
  expect(await areKept('old', 'staying', 'new')).toEqual([false, true, true]);
  expect(fetched).toHaveBeenCalledTimes(3);
  expect(await keptFileUri('unsent')).toContain('unsent');
});

test('a picture that is refused holds up no other', async () => {
  fetched.mockRejectedValueOnce(new Error('Not found'));
  await keepPictures(['refused', 'next']);
  expect(await areKept('refused', 'next')).toEqual([false, true]);
});

test('a picture that arrives after signing out is not kept', async () => {
  fetched.mockImplementationOnce(() => keepPictures([]).then(() => answer));
  await keepPictures(['late']);
  expect(await areKept('late')).toEqual([false]);
});
