import type { Feature } from './feature';
import * as subjects from './subjects';

export const features: Feature[] = Object.values(subjects);
