import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CameraLayer } from '@/components/captures/CameraLayer';
import { CaptureImage } from '@/components/captures/CaptureImage';
import { ChecklistPanel } from '@/components/checklists/ChecklistPanel';
import type { ItemPhotos } from '@/components/checklists/Failure';
import { SiteEquipmentAndDefects } from '@/components/equipment/SiteEquipmentAndDefects';
import { radii } from '@/constants/theme';
import { usePhotos } from '@/controllers/captures/usePhotos';
import type { PanelProps } from './panel';

/** The checklists, with the camera lent to their not-ok items, then the site's equipment. */
export function ChecksPanel(panel: PanelProps): ReactNode {
  const actions = usePhotos(panel.job);
  const [wanted, setWanted] = useState<{ caption: string; give(id?: string): void } | null>(null);

  const answer = async (id?: string): Promise<void> => {
    setWanted(null);
    wanted?.give(id);
    if (id && wanted) await actions.caption(id, wanted.caption);
  };
  const photos: ItemPhotos = {
    take: (caption) => new Promise((give) => setWanted({ caption, give })),
    show: (photoId) => {
      const photo = panel.job.photos.find(({ id }) => id === photoId);
      return (
        photo && (
          <CaptureImage
            id={photo.id}
            fileKey={photo.fileKey}
            alt={photo.caption}
            style={styles.photo}
          />
        )
      );
    },
  };
  return (
    <>
      <SiteEquipmentAndDefects {...panel}>
        <ChecklistPanel {...panel} photos={photos} />
      </SiteEquipmentAndDefects>
      {wanted && (
        <CameraLayer
          title={wanted.caption}
          onShot={(uri) => actions.keepShot('before', uri).then(answer)}
          onGallery={() => actions.pick('before', answer)}
          onClose={() => void answer()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 48, borderRadius: radii.input } });
