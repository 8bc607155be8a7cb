import { z } from 'zod';
import { download, endpoint, nothing } from '../api/endpoint';
import { byId } from '../api/fields';
import { customer } from '../customers/customer';
import { user } from '../team/user';

const count = z.number();
const holdings = z.object({
  sites: count,
  jobs: count,
  openJobs: count,
  unbilledJobs: count,
  files: count,
  invoices: count,
  unpaidInvoices: count,
});
export type Holdings = z.infer<typeof holdings>;

const permission = 'manageData';

export const privacyEndpoints = {
  holdings: endpoint('get', '/customers/:id/holdings', {
    summary: 'Count what an erasure would reach',
    permission,
    input: byId,
    output: holdings,
  }),
  exportCustomer: endpoint('get', '/customers/:id/export', {
    summary: 'Download all of a customer’s data as a ZIP',
    permission,
    input: byId,
    output: download,
  }),
  eraseCustomer: endpoint('delete', '/customers/:id', {
    summary: 'Erase a customer’s personal data',
    permission,
    input: byId,
    output: customer,
  }),
  anonymiseUser: endpoint('post', '/users/:id/anonymise', {
    summary: 'Anonymise someone who has left',
    permission,
    input: byId,
    output: user,
  }),
  exportCompany: endpoint('get', '/company/export', {
    summary: 'Download all of the company’s data as a ZIP',
    permission,
    input: nothing,
    output: download,
  }),
};
