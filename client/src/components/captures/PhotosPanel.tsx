import { type Photo, photoCaption, photoKind } from '@aplomb/domain/interventions/captures';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PanelProps } from '@/components/job/panel';
import { Button } from '@/components/shared/Button';
import { Card, SectionHeading } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { useSession } from '@/context/session';
import { usePhotos } from '@/controllers/captures/usePhotos';
import { AddPhoto } from './AddPhoto';
import { CameraLayer } from './CameraLayer';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';
import { SavedText } from './SavedText';

export function PhotosPanel({ job, editable }: PanelProps): ReactNode {
  const { t } = useTranslation('captures');
  const { user } = useSession();
  const [shooting, setShooting] = useState<Photo['kind'] | null>(null);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const actions = usePhotos(job);
  const ofKind = (kind: Photo['kind']): Photo[] =>
    job.photos.filter((photo) => photo.kind === kind);
  const closeCamera = (): void => setShooting(null);

  const remove = async (photo: Photo): Promise<void> => {
    if (await actions.remove(photo.id)) setViewedId(null);
  };
  const tools = (photo: Photo): ReactNode =>
    editable &&
    photo.authorId === user.id && (
      <Row>
        <Column grow>
          <SavedText
            bare
            key={photo.id}
            label={t('caption')}
            placeholder={t('captionExample')}
            maxLength={photoCaption.maxLength ?? undefined}
            saved={photo.caption}
            save={(text) => actions.caption(photo.id, text)}
          />
        </Column>
        <Button
          round
          look="night"
          icon={Trash}
          label={t('removePhoto')}
          onPress={() => remove(photo)}
        />
      </Row>
    );

  return (
    <Card tight gap={10}>
      {photoKind.options.map((kind) => {
        const photos = ofKind(kind);
        const needed = editable && kind === 'after' && photos.length === 0;
        return (
          <Fragment key={kind}>
            <SectionHeading
              title={t(kind)}
              aside={needed ? <Pill tone="red" label={t('oneNeeded')} /> : photos.length}
            />
            <PhotoGrid photos={photos} onOpen={setViewedId} />
            {editable && (
              <AddPhoto
                kind={kind}
                busy={actions.preparing === kind}
                onCamera={() => setShooting(kind)}
                onGallery={() => actions.pick(kind)}
              />
            )}
          </Fragment>
        );
      })}
      {shooting && (
        <CameraLayer
          title={t(shooting)}
          onShot={(uri) => actions.keepShot(shooting, uri)}
          onGallery={() => actions.pick(shooting, closeCamera)}
          onClose={closeCamera}
        />
      )}
      {viewedId && (
        <PhotoViewer
          photos={photoKind.options.flatMap(ofKind)}
          firstId={viewedId}
          tools={tools}
          onClose={() => setViewedId(null)}
        />
      )}
    </Card>
  );
}
