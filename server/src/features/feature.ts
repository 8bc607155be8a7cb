import type { Router } from 'express';
import type { Route } from '../http/route';
import type { Task } from '../queue/task';
import type { Services } from '../services/services';
import type { EventListener } from './interventions/events';

/** What a subject brings to the server. */
export interface Feature {
  routes: Route[];
  /** Pages for customers, outside `/api`. */
  pages?: (services: Services) => Router;
  tasks?: Task[];
  listeners?: EventListener[];
}
