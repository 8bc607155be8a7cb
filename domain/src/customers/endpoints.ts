import { endpoint } from '../api/endpoint';
import { byId, id, text } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { customer, customerChanges, newCustomer } from './customer';
import { newSite, site, siteChanges } from './site';

const permission = 'manageCustomers';

export const customerEndpoints = {
  list: endpoint('get', '/customers', {
    summary: 'List or search customers',
    permission,
    input: paging.extend({ q: text(200).optional() }),
    output: pageOf(customer),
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
};
