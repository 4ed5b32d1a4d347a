import { recordUnexpectedError } from '@/services/error-reporting';

type Task = () => Promise<void>;

/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue(): (task: Task) => Promise<void> {
  let lastRun = Promise.resolve();
  return (task) => {
    lastRun = lastRun.then(task).catch(recordUnexpectedError);
    return lastRun;
  };
}
