import type { FieldJob } from '@aplomb/domain/field/days';
import { MAX_PHOTOS, type Photo } from '@aplomb/domain/interventions/captures';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import { minutesBetween } from '@aplomb/domain/time/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toastFailure } from '@/context/feedback';
import { newId } from '@/device/ids';
import { pickPhotos, shrinkPhoto } from '@/device/photos';
import { usePositionState } from '@/offline/positions';
import { useRecord } from '../field/useFieldDays';

const PLACE_HOLDS_MIN = 10;

interface PhotoActions {
  /** The kind of the gallery photos being shrunk just now. */
  preparing: Photo['kind'] | null;
  keepShot(kind: Photo['kind'], uri: string): Promise<void>;
  pick(kind: Photo['kind'], onPicked?: () => void): void;
  caption(photo: Photo, caption: string): Promise<void>;
  /** Asks first, and says whether it went. */
  remove(photo: Photo): Promise<boolean>;
}

export function usePhotos(job: FieldJob): PhotoActions {
  const { t } = useTranslation(['captures', 'common']);
  const record = useRecord();
  const fix = usePositionState((state) => state.latest);
  const [preparing, setPreparing] = useState<Photo['kind'] | null>(null);
  const interventionId = job.id;
  const room = MAX_PHOTOS - job.photos.length;

  const keep = async (kind: Photo['kind'], uri: string, place = {}): Promise<void> =>
    record(
      { type: 'addPhoto', id: newId(), interventionId, kind, ...place },
      { job, media: await shrinkPhoto(uri) },
    );

  const pick = async (kind: Photo['kind'], onPicked?: () => void): Promise<void> => {
    const uris = room > 0 ? await pickPhotos(room) : [];
    if (uris.length > 0) onPicked?.();
    setPreparing(kind);
    for (const uri of uris.slice(0, room)) await keep(kind, uri).catch(toastFailure);
    setPreparing(null);
    if (room <= 0 || uris.length > room) throw jobProblems.tooManyPhotos();
  };

  return {
    preparing,
    pick: (kind, onPicked) => void pick(kind, onPicked).catch(toastFailure),
    keepShot: async (kind, uri) => {
      if (room <= 0) throw jobProblems.tooManyPhotos();
      const here = fix && minutesBetween(fix.at, new Date().toISOString()) < PLACE_HOLDS_MIN;
      await keep(kind, uri, here ? { lat: fix.lat, lng: fix.lng } : {});
    },
    caption: ({ id }, caption) =>
      record({ type: 'captionPhoto', id, interventionId, caption }, { job, typing: true }),
    remove: async ({ id }) => {
      const question = {
        title: t('removePhotoTitle'),
        body: t('removeBody'),
        confirmLabel: t('common:remove'),
      };
      const sure = await confirm({ ...question, destructive: true });
      if (sure) await record({ type: 'removePhoto', id, interventionId }, { job });
      return sure;
    },
  };
}
