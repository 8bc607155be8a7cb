import { billingEndpoints, documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { convertQuote, copyDocument, invoiceJob, planQuote } from './conversions';
import { createDraft, removeDraft, updateDraft } from './drafts';
import { emailDocument } from './email';
import { issueDocument } from './issue';
import { exportJournal } from './journal';
import { listDocuments, readFigures } from './list';
import { setNoCharge } from './noCharge';
import { replacePdfs } from './erase';
import { buildPdf } from './pdf';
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
    route(documentEndpoints.issue, issueDocument),
    slowRoute(documentEndpoints.send, (visit, input) => emailDocument(visit, 'send', input)),
    slowRoute(documentEndpoints.remind, (visit, input) => emailDocument(visit, 'remind', input)),
    route(documentEndpoints.accept, acceptQuote),
    route(documentEndpoints.convert, convertQuote),
    route(documentEndpoints.copy, copyDocument),
    route(documentEndpoints.plan, planQuote),
    route(documentEndpoints.pay, payInvoice),
    route(documentEndpoints.unpay, unpayInvoice),
    route(documentEndpoints.void, voidDocument),
    route(billingEndpoints.setNoCharge, setNoCharge),
    route(billingEndpoints.figures, readFigures),
    slowRoute(billingEndpoints.journal, exportJournal),
    route(billingEndpoints.terms, readTerms),
    route(billingEndpoints.changeTerms, changeTerms),
  ],
  tasks: [buildPdf, replacePdfs],
};
