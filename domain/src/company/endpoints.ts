import { endpoint, nothing } from '../api/endpoint';
import { company, companyChanges } from './company';

export const companyEndpoints = {
  read: endpoint('get', '/company', {
    summary: 'Read the company',
    permission: 'signedIn',
    input: nothing,
    output: company,
  }),
  update: endpoint('patch', '/company', {
    summary: 'Change the company’s details and switches',
    permission: 'manageCompany',
    input: companyChanges,
    output: company,
  }),
};
