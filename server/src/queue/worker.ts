import {
  type Job,
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { inCompany } from '../db/tenant';
import { features } from '../features';
import { withoutValues } from '../http/requestLog';
import type { Services } from '../services/services';
import { freeAbandonedTasks } from './abandoned';
import type { Run } from './task';

const tasks = features.flatMap((feature) => feature.tasks ?? []);

function taskList(services: Services, running: Set<Job>): TaskList {
  const list: TaskList = {
    for_each_company: async (payload, { query }) => {
      await query(
        `select graphile_worker.add_job($1, json_build_object('companyId', id), job_key => id || ':' || $1) from companies`,
        [(payload as { name: string }).name],
      );
    },
  };
  for (const task of tasks) {
    list[task.name] = async (envelope, { job }) => {
      const { companyId, payload } = envelope as { companyId: string; payload: unknown };
      const transact: Run['transact'] = (work) => inCompany(services, { companyId }, work);
      running.add(job);
      try {
        await task.run({ services, companyId, attempt: job.attempts, transact }, payload);
      } catch (error) {
        services.log.warn({ task: task.name, fault: withoutValues(error) }, 'Task failed');
        throw error;
      } finally {
        running.delete(job);
      }
    };
  }
  return list;
}

export function workerOptions(services: Services, running = new Set<Job>()): RunnerOptions {
  return {
    pgPool: services.database.shared,
    taskList: taskList(services, running),
    logger: new Logger(() => (_level, message) => services.log.debug(message)),
    noHandleSignals: true,
  };
}

export async function startWorker(services: Services): Promise<Pick<Runner, 'stop'>> {
  const recurring = tasks.flatMap(({ name, every }) =>
    every ? [{ task: 'for_each_company', identifier: name, match: every, payload: { name } }] : [],
  );
  const running = new Set<Job>();
  const runner = await run({
    ...workerOptions(services, running),
    concurrency: 6,
    parsedCronItems: parseCronItems(recurring),
  });
  const stopWatching = freeAbandonedTasks(services, () => [...running][0]?.locked_by);
  return { stop: () => runner.stop().finally(stopWatching) };
}
