import { fieldProblem, Problem } from '../api/problem';
import { both } from '../text/localized';
import { MAX_IMAGE_PIXELS } from './endpoints';

const megapixels = MAX_IMAGE_PIXELS / 1e6;

export const fileProblems = {
  unsupported: (): Problem =>
    fieldProblem(
      'unsupported_file',
      'file',
      both(
        'Send a JPEG, PNG or WebP picture, a recording or a PDF.',
        'Envoyez une image JPEG, PNG ou WebP, un enregistrement ou un PDF.',
      ),
    ),
  damaged: (): Problem =>
    fieldProblem(
      'damaged_file',
      'file',
      both(
        'This picture is damaged and cannot be opened.',
        'Cette image est endommagée et ne peut pas être ouverte.',
      ),
    ),
  tooManyPixels: (): Problem =>
    new Problem(
      413,
      'too_many_pixels',
      both(`The limit is ${megapixels} megapixels.`, `La limite est de ${megapixels} mégapixels.`),
    ),
  taken: (): Problem =>
    new Problem(
      409,
      'file_taken',
      both(
        'This file belongs to another record. Upload it again.',
        'Ce fichier appartient à une autre fiche. Envoyez-le à nouveau.',
      ),
    ),
  wrongKind: (): Problem =>
    new Problem(
      422,
      'wrong_file_kind',
      both('This kind of file does not belong here.', 'Ce type de fichier ne convient pas ici.'),
    ),
};
