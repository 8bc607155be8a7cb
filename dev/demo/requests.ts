import { both, type Language } from '@aplomb/domain/text/localized';
import { pick } from './chance';

const requests = [
  both(
    'Please ring twenty minutes before arriving.',
    'Merci d’appeler vingt minutes avant d’arriver.',
  ),
  both(
    'Asked for by the managing agent, who wants photos with the report.',
    'Demande du syndic, qui veut des photos avec le rapport.',
  ),
  both(
    'The customer would like to be shown what was done.',
    'Le client souhaite qu’on lui montre ce qui a été fait.',
  ),
  both(
    'To be finished before the inventory at the end of the month.',
    'À terminer avant l’état des lieux de fin de mois.',
  ),
  both(
    'The insurer has asked for a copy of the report.',
    'L’assureur demande une copie du rapport.',
  ),
  both(
    'Agreed by phone. Protect the floor: it has just been redone.',
    'Convenu par téléphone. Protéger le sol, refait à neuf.',
  ),
];

export function requestFor(language: Language): string {
  return pick(requests)[language];
}

export function isDemoRequest(description: string): boolean {
  return requests.some((request) => Object.values(request).includes(description));
}
