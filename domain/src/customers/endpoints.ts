import { download, endpoint, nothing } from '../api/endpoint';
import { byId, id, text } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import {
  customer,
  customerChanges,
  likeness,
  listedCustomer,
  lookalike,
  newCustomer,
} from './customer';
import { newSite, site, siteChanges } from './site';

const permission = 'manageCustomers';

export const customerEndpoints = {
  list: endpoint('get', '/customers', {
    summary: 'List or search customers',
    permission,
    input: paging.extend({ q: text(200).optional() }),
    output: pageOf(listedCustomer),
    follows: ['sites'],
  }),
  lookalikes: endpoint('get', '/customers/lookalikes', {
    summary: 'List the customers who share a name, phone number or email address',
    permission,
    input: likeness,
    output: pageOf(lookalike),
  }),
  spreadsheet: endpoint('get', '/customers/export', {
    summary: 'Download every customer as CSV, one row a site',
    permission,
    input: nothing,
    output: download,
  }),
  merge: endpoint('post', '/customers/:id/merge', {
    summary: 'Move everything of a duplicate to this customer, and remove the duplicate',
    permission,
    input: byId.extend({ duplicateId: id }),
    output: customer,
  }),
  read: endpoint('get', '/customers/:id', {
    summary: 'Read a customer',
    permission,
    input: byId,
    output: customer,
  }),
  create: endpoint('post', '/customers', {
    summary: 'Add a customer',
    permission,
    input: newCustomer,
    output: customer,
  }),
  update: endpoint('patch', '/customers/:id', {
    summary: 'Change a customer',
    permission,
    input: customerChanges,
    output: customer,
  }),
};

export const siteEndpoints = {
  list: endpoint('get', '/sites', {
    summary: 'List sites',
    permission,
    input: paging.extend({ customerId: id.optional() }),
    output: pageOf(site),
    follows: ['sites'],
  }),
  read: endpoint('get', '/sites/:id', {
    summary: 'Read a site',
    permission,
    input: byId,
    output: site,
  }),
  create: endpoint('post', '/sites', {
    summary: 'Add a site, geocoded unless it brings a position',
    permission,
    input: newSite,
    output: site,
  }),
  update: endpoint('patch', '/sites/:id', {
    summary: 'Change a site',
    permission,
    input: siteChanges,
    output: site,
  }),
  remove: endpoint('delete', '/sites/:id', {
    summary: 'Remove a site that has no intervention, equipment or maintenance plan',
    permission,
    input: byId,
    output: nothing,
  }),
};
