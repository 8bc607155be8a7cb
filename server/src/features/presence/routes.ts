import { presenceEndpoints } from '@aplomb/domain/presence/endpoints';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { textWhenWorkStarts } from './arrivalText';
import { closeForgottenBreaks, endBreak, startBreak } from './breaks';
import { addFix, deleteOldFixes } from './fixes';

export const presence: Feature = {
  routes: [
    route(presenceEndpoints.startBreak, startBreak),
    route(presenceEndpoints.endBreak, endBreak),
    route(presenceEndpoints.addFix, addFix),
  ],
  listeners: [textWhenWorkStarts],
  tasks: [
    {
      name: 'close_forgotten_breaks',
      every: '1 * * * *',
      run: ({ transact }) => transact(closeForgottenBreaks),
    },
    {
      name: 'delete_old_fixes',
      every: '17 * * * *',
      run: ({ transact }) => transact(deleteOldFixes),
    },
  ],
};
