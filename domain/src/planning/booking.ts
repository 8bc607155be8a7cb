import { fieldProblem, type Problem } from '../api/problem';
import { both, type Localized } from '../text/localized';
import { formatsFor } from '../time/formats';
import { type Need, type Obstacle, obstaclesFor } from './obstacles';
import type { Situation } from './plan';

export interface Warning {
  code: string;
  text: Localized;
}

export interface Verdict {
  refusal: Problem | null;
  warnings: Warning[];
}

const notBookable = both(
  'This person is deactivated or does not work in the field.',
  'Cette personne est désactivée ou n’intervient pas sur le terrain.',
);

function explain(obstacle: Obstacle, name: string, need: Need, zone: string): Warning {
  const { time } = formatsFor('en', zone);
  switch (obstacle.kind) {
    case 'inactive':
      return { code: 'not_bookable', text: notBookable };
    case 'on_break': {
      const until = time(obstacle.span.end);
      return {
        code: 'on_break',
        text: both(
          `${name} is on a break. Book from ${until}.`,
          `${name} est en pause. Planifiez à partir de ${until}.`,
        ),
      };
    }
    case 'absent':
      return {
        code: 'absent',
        text: both(`${name} is absent at that time.`, `${name} a une absence sur ce créneau.`),
      };
    case 'unskilled':
      return {
        code: 'missing_skill',
        text: both(
          `${name} lacks a skill that this job needs.`,
          `${name} n’a pas toutes les compétences requises.`,
        ),
      };
    case 'unqualified':
      return {
        code: 'missing_qualification',
        text: both(
          `${name} has no valid welding qualification on that day.`,
          `${name} n’a pas de qualification de soudage valide ce jour-là.`,
        ),
      };
    case 'booked': {
      const { title, status, plannedStart } = obstacle.job;
      if (need.priority === 'emergency' && status === 'in_progress') {
        return {
          code: 'emergency_over_job_in_progress',
          text: both(
            `This emergency overlaps “${title}”, which ${name} has in progress.`,
            `Cette urgence chevauche « ${title} », que ${name} a déjà commencée.`,
          ),
        };
      }
      return {
        code: 'overlap',
        text: both(
          `${name} already has “${title}” at ${time(plannedStart)}.`,
          `${name} a déjà « ${title} » à ${time(plannedStart)}.`,
        ),
      };
    }
  }
}

const refusing = ['not_bookable', 'on_break'];

/** An open break refuses a booking. Anything else is the planner's call, with a warning. */
export function judgeBooking(technicianId: string, need: Need, situation: Situation): Verdict {
  const person = situation.crew.find(({ id }) => id === technicianId);
  const obstacles: Obstacle[] = person
    ? obstaclesFor(person, need, situation)
    : [{ kind: 'inactive' }];
  const reasons = obstacles.map((obstacle) =>
    explain(obstacle, person?.name ?? '', need, situation.zone),
  );
  const barred = reasons.find(({ code }) => refusing.includes(code));
  return {
    refusal: barred ? fieldProblem(barred.code, 'technicianId', barred.text) : null,
    warnings: reasons.filter(({ code }) => !refusing.includes(code)),
  };
}
