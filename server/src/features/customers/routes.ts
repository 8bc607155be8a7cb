import { customerEndpoints, siteEndpoints } from '@aplomb/domain/customers/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { createCustomer, updateCustomer } from './customers';
import { listCustomers, listSites, readCustomer, readSite } from './queries';
import { createSite, updateSite } from './sites';

export const customers: Feature = {
  routes: [
    route(customerEndpoints.list, listCustomers),
    route(customerEndpoints.read, (acting, { id }) => readCustomer(acting, id)),
    route(customerEndpoints.create, createCustomer),
    route(customerEndpoints.update, updateCustomer),
    route(siteEndpoints.list, listSites),
    route(siteEndpoints.read, (acting, { id }) => readSite(acting, id)),
    route(siteEndpoints.create, createSite),
    route(siteEndpoints.update, updateSite),
  ],
};
