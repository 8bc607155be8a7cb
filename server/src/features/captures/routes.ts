import { captureEndpoints } from '@aplomb/domain/interventions/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { addPhoto, addReportEntry, addSignature } from './capture';
import { deleteCaptureFile } from './corrections';

export const captures: Feature = {
  routes: [
    route(captureEndpoints.addPhoto, addPhoto),
    route(captureEndpoints.addReportEntry, addReportEntry),
    route(captureEndpoints.sign, addSignature),
  ],
  tasks: [deleteCaptureFile],
};
