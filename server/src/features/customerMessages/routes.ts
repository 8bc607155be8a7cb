import { customerMessageEndpoints } from '@aplomb/domain/notifications/customerMessages';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { readSwitches, updateSwitches } from './switches';
import { remindCustomer, tellCustomer, tellCustomerOfChanges } from './tellCustomer';

export const customerMessages: Feature = {
  routes: [
    route(customerMessageEndpoints.read, readSwitches),
    route(customerMessageEndpoints.update, updateSwitches),
  ],
  tasks: [tellCustomer, remindCustomer],
  listeners: [tellCustomerOfChanges],
};
