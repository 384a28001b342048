import {noop} from 'es-toolkit/function';

type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one settles. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();

  return task => {
    const result = tail.then(task);
    // The caller receives the rejection through result.
    tail = result.catch(noop);
    return result;
  };
}
