import { severities } from '@aplomb/domain/checklists/checklist';
import { severityNames } from '@aplomb/domain/checklists/names';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chips';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import type { ItemControl } from '@/controllers/checklists/useChecklistAnswers';
import { useFormats } from '@/i18n/useFormats';
import { WordsBox } from './WordsBox';

/** The job screen's camera. A not-ok item's photo is one of the job's own. */
export interface ItemPhotos {
  /** Resolves with the new photo's id, or with nothing if none was taken. */
  take(caption: string): Promise<string | null | undefined>;
  show(photoId: string): ReactNode;
}

/** What a not-ok item asks for: a comment, and perhaps a severity and a photo. */
export function Failure({
  control,
  photos,
}: {
  control: ItemControl;
  photos?: ItemPhotos;
}): ReactNode {
  const { t } = useTranslation('checklists');
  const { say } = useFormats();
  const { item, answer, settle } = control;
  const label = say(item.labels);
  const advice = (item.dangerAdvice && say(item.dangerAdvice)) || t('dangerAdvice');

  const takePhoto = async (): Promise<void> => {
    const photoId = await photos?.take(label);
    if (photoId) settle({ photoId });
  };

  return (
    <Column gap={8}>
      {answer.severity === 'danger' && (
        <Notice tone="alarm" title={t('level_danger')} text={`${advice} ${t('officeAlerted')}`} />
      )}
      <WordsBox
        control={control}
        field="comment"
        label={t('commentOn', { item: label })}
        placeholder={answer.comment || t('commentHint')}
      />
      {answer.level !== 'danger' && (
        <Row wrap gap={6} role="radiogroup" aria-label={t('severity')}>
          {severities.map((severity) => {
            const chosen = severity === answer.severity;
            return (
              <Chip
                key={severity}
                role="radio"
                aria-checked={chosen}
                active={chosen}
                text={say(severityNames[severity])}
                onPress={() => settle({ severity: chosen ? null : severity })}
              />
            );
          })}
        </Row>
      )}
      {photos && (
        <Row>
          {answer.photoId && photos.show(answer.photoId)}
          <Button
            look="outline"
            icon={Camera}
            label={t(answer.photoId ? 'retakePhoto' : 'addPhoto')}
            onPress={takePhoto}
          />
        </Row>
      )}
    </Column>
  );
}
