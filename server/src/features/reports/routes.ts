import { letterheadEndpoints, reportEndpoints } from '@aplomb/domain/reports/endpoints';
import express from 'express';
import { route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { answerLink } from '../letterhead/linkedPage';
import { buildReport } from './build';
import { printedCode } from './code';
import { downloadReport } from './download';
import { sendReport } from './email';
import { reportOnCompletion, retryReport } from './order';
import { previewLetterhead } from './preview';
import { listReports } from './queries';
import { verifyPage } from './verifyPage';

export const reports: Feature = {
  routes: [
    route(reportEndpoints.list, listReports),
    route(reportEndpoints.send, sendReport),
    route(reportEndpoints.retry, retryReport),
    slowRoute(letterheadEndpoints.preview, previewLetterhead),
  ],
  pages: (services) =>
    express
      .Router()
      .get('/verify/:code', ({ params }, response) =>
        answerLink(services, response, ['verify', printedCode(params.code)], verifyPage),
      )
      .get('/download/:token', ({ params }, response) =>
        downloadReport(services, response, params.token),
      ),
  tasks: [buildReport],
  listeners: [reportOnCompletion],
};
