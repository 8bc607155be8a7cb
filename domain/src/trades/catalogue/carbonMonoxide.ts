import type { Question } from '../../checklists/template';
import { both } from '../../text/localized';
import { reading } from './define';

/** Shared by gas and heating work, so that a site's readings follow on from either. */
export const roomCarbonMonoxide: Question = {
  ...reading('room_co', 'Carbon monoxide in the room', 'Monoxyde de carbone ambiant', 'ppm', {
    max: 10,
    maxExcluded: true,
    dangerFrom: 50,
  }),
  dangerAdvice: both(
    'Stop the appliance now, open the windows and get everyone out of the room. It must stay off until the cause is repaired. Call 112 if anyone feels unwell.',
    'Arrêtez l’appareil tout de suite, aérez et faites sortir les occupants. Il doit rester à l’arrêt jusqu’à la réparation. Appelez le 112 en cas de malaise.',
  ),
};
