import { billingEndpoints, documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { withoutValues } from '../../http/requestLog';
import { route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { convertQuote, invoiceJob, planQuote } from './conversions';
import { createDraft, removeDraft, updateDraft } from './drafts';
import { emailDocument } from './email';
import { issueDocument } from './issue';
import { exportJournal } from './journal';
import { listDocuments, readFigures } from './list';
import { buildPdf, withPdf } from './pdf';
import { previewDocument } from './preview';
import { readDocument } from './queries';
import { acceptQuote, payInvoice, unpayInvoice, voidDocument } from './steps';
import { changeTerms, readTerms } from './terms';

export const billing: Feature = {
  routes: [
    route(documentEndpoints.list, listDocuments),
    route(documentEndpoints.read, readDocument),
    route(documentEndpoints.create, createDraft),
    route(documentEndpoints.update, updateDraft),
    route(documentEndpoints.remove, removeDraft),
    slowRoute(documentEndpoints.preview, previewDocument),
    route(documentEndpoints.invoiceJob, invoiceJob),
    slowRoute(documentEndpoints.issue, async (visit, input) => {
      const issued = await visit.commit((acting) => issueDocument(acting, input));
      // It is issued whatever happens now: if the PDF fails, the queue tries again.
      return withPdf(visit, issued.id).catch((error: Error) => {
        visit.request.log.error({ fault: withoutValues(error) }, 'A document’s PDF was not built');
        return issued;
      });
    }),
    ...(['send', 'remind'] as const).map((mailing) =>
      slowRoute(documentEndpoints[mailing], async (visit, input) => {
        await withPdf(visit, input.id);
        return visit.commit((acting) => emailDocument(acting, mailing, input));
      }),
    ),
    route(documentEndpoints.accept, acceptQuote),
    route(documentEndpoints.convert, convertQuote),
    route(documentEndpoints.plan, planQuote),
    route(documentEndpoints.pay, payInvoice),
    route(documentEndpoints.unpay, unpayInvoice),
    route(documentEndpoints.void, voidDocument),
    route(billingEndpoints.figures, readFigures),
    slowRoute(billingEndpoints.journal, exportJournal),
    route(billingEndpoints.terms, readTerms),
    route(billingEndpoints.changeTerms, changeTerms),
  ],
  tasks: [buildPdf],
};
