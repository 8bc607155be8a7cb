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

type Kind = Photo['kind'];

const PLACE_HOLDS_MIN = 10;

interface PhotoActions {
  /** The kind of the gallery photos being shrunk just now. */
  preparing: Kind | null;
  /** Resolves with the new photo's id. */
  keepShot(kind: Kind, uri: string): Promise<string>;
  pick(kind: Kind, onKept?: (id: string) => unknown): void;
  caption(id: string, caption: string): Promise<void>;
  /** Asks first, and says whether it went. */
  remove(id: string): Promise<boolean>;
}

export function usePhotos(job: FieldJob): PhotoActions {
  const { t } = useTranslation(['captures', 'common']);
  const record = useRecord();
  const fix = usePositionState((state) => state.latest);
  const [preparing, setPreparing] = useState<Kind | null>(null);
  const interventionId = job.id;
  const room = MAX_PHOTOS - job.photos.length;

  const keep = async (kind: Kind, uri: string, place = {}): Promise<string> => {
    const id = newId();
    await record(
      { type: 'addPhoto', id, interventionId, kind, ...place },
      { job, media: await shrinkPhoto(uri) },
    );
    return id;
  };

  const pick = async (kind: Kind, onKept?: (id: string) => unknown): Promise<void> => {
    const uris = room > 0 ? await pickPhotos(room) : [];
    setPreparing(kind);
    for (const uri of uris.slice(0, room)) await keep(kind, uri).then(onKept).catch(toastFailure);
    setPreparing(null);
    if (room <= 0 || uris.length > room) throw jobProblems.tooManyPhotos();
  };

  return {
    preparing,
    pick: (kind, onKept) => void pick(kind, onKept).catch(toastFailure),
    keepShot: async (kind, uri) => {
      if (room <= 0) throw jobProblems.tooManyPhotos();
      const here = fix && minutesBetween(fix.at, new Date().toISOString()) < PLACE_HOLDS_MIN;
      return keep(kind, uri, here ? { lat: fix.lat, lng: fix.lng } : {});
    },
    caption: (id, caption) =>
      record({ type: 'captionPhoto', id, interventionId, caption }, { job, typing: true }),
    remove: async (id) => {
      const sure = await confirm({
        title: t('removePhotoTitle'),
        body: t('removeBody'),
        confirmLabel: t('common:remove'),
        destructive: true,
      });
      if (sure) await record({ type: 'removePhoto', id, interventionId }, { job });
      return sure;
    },
  };
}
