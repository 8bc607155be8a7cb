import { customerEndpoints, siteEndpoints } from '@aplomb/domain/customers/endpoints';
import { route, slowRoute } from '../../http/route';
import type { Feature } from '../feature';
import { createCustomer, updateCustomer } from './customers';
import { listCustomers, listLookalikes } from './directory';
import { mergeCustomers } from './merge';
import { listSites, readCustomer, readSite } from './queries';
import { createSite, removeSite, updateSite } from './sites';
import { exportCustomers } from './spreadsheet';

export const customers: Feature = {
  routes: [
    route(customerEndpoints.list, listCustomers),
    route(customerEndpoints.lookalikes, listLookalikes),
    route(customerEndpoints.read, (acting, { id }) => readCustomer(acting, id)),
    route(customerEndpoints.create, createCustomer),
    route(customerEndpoints.update, updateCustomer),
    route(customerEndpoints.merge, mergeCustomers),
    slowRoute(customerEndpoints.spreadsheet, exportCustomers),
    route(siteEndpoints.list, listSites),
    route(siteEndpoints.read, (acting, { id }) => readSite(acting, id)),
    route(siteEndpoints.create, createSite),
    route(siteEndpoints.update, updateSite),
    route(siteEndpoints.remove, removeSite),
  ],
};
