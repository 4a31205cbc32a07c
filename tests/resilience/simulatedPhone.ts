import { createAppContext } from '@/application/appContext';
import { recoverAfterLaunch } from '@/application/recoverAfterLaunch';
import { createNodeServices } from '@dev/node/createNodeServices';
import { openNodeSqlite } from '@dev/node/nodeSqlite';

import { createFaultyProcess } from '../support/faultInjection';
import { createLedger, USER_ACTIONS } from './userActions';

/** Long enough for every action, and shorter than the app's timeouts. */
const ACTION_DURATION_MS = 4000;

/** Pixels are not under test here, so each image job runs once and its result is reused. */
const jobResults = new Map();

function reuseJobResults(imageWorker) {
  const { run } = imageWorker;
  imageWorker.run = (job, input) => {
    if (!jobResults.has(job)) jobResults.set(job, run(job, input));
    return jobResults.get(job);
  };
}

/** The lasting state of one phone, on which processes start and end. Needs fake timers. */
export function createSimulatedPhone() {
  const connection = openNodeSqlite();
  const services = createNodeServices({ library: 'granted' }, connection);
  reuseJobResults(services.imageWorker);
  const ledger = createLedger();
  let process = null;
  let context = null;

  /** Runs `task` and the background work that it starts. Returns their number of steps. */
  async function runTask(task, fault) {
    const firstStepIndex = process.stepCount;
    process.scheduleFault(fault?.type, fault?.stepOffset);
    const settlement = Promise.allSettled([task()]);
    await jest.advanceTimersByTimeAsync(ACTION_DURATION_MS);
    if (process.hasEnded) context = null;
    else await settlement;
    return process.stepCount - firstStepIndex;
  }

  async function relaunchApp(fault = null) {
    await process?.end();
    context = null;
    process = createFaultyProcess(services, connection);
    return runTask(async () => {
      context = await createAppContext(process.services);
      await recoverAfterLaunch(context);
    }, fault);
  }

  async function performAction(name, fault = null) {
    if (!context) await relaunchApp();
    return runTask(() => USER_ACTIONS[name](context, ledger), fault);
  }

  return { services, connection, ledger, relaunchApp, performAction, getContext: () => context };
}
