import { fileProblems } from '@aplomb/domain/files/problems';
import type { LetterheadChanges } from '@aplomb/domain/reports/letterhead';
import { REVIEW_DAYS } from '@aplomb/domain/reviews/review';
import { addDays, dayOf } from '@aplomb/domain/time/calendar';
import { formatsFor } from '@aplomb/domain/time/formats';
import type { Acting } from '../../db/tenant';
import type { Visit } from '../../http/route';
import { readFileFor } from '../files/access';
import { readLetterhead } from '../letterhead/letterhead';
import { loadPictures, readStationery } from '../letterhead/stationery';
import { type Edition, reportPrintout } from './printout';
import { specimen, specimenPictures } from './specimen';

async function specimenEdition(acting: Acting, changes: LetterheadChanges): Promise<Edition> {
  const { now, company, services } = acting;
  const { language, timeZone: zone } = company;
  if (changes.logoKey && (await readFileFor(acting, changes.logoKey)).kind !== 'image')
    throw fileProblems.wrongKind();

  const letterhead = { ...(await readLetterhead(acting)), ...changes };
  const { hiddenSections } = letterhead;
  const firm = await readStationery(acting, language, letterhead);
  const review = {
    url: `${services.settings.PUBLIC_URL}/review/specimen`,
    openUntil: addDays(dayOf(now, zone), REVIEW_DAYS),
  };
  return {
    snapshot: {
      ...specimen(language, formatsFor(language, zone).longDate(now)),
      firm,
      hiddenSections,
      zone,
    },
    version: 1,
    code: '00000-00000',
    createdAt: now,
    review: hiddenSections.includes('review') ? null : review,
  };
}

/** Drawn by the same template as a real report, so that it cannot differ from one. */
export async function previewLetterhead(
  visit: Visit,
  changes: LetterheadChanges,
): Promise<{ pages: string[] }> {
  const { renderer, settings } = visit.services;
  const edition = await visit.transact((acting) => specimenEdition(acting, changes));
  const pictures = {
    ...(await specimenPictures()),
    ...(await loadPictures(visit, edition.snapshot.firm)),
  };
  const pages = await renderer.pages(await reportPrintout(settings.PUBLIC_URL, edition, pictures));
  return { pages: pages.map((png) => `data:image/png;base64,${png.toString('base64')}`) };
}
