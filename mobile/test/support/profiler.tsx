import { Profiler } from 'react';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasPendingRequests } from './network';

const IDLE_CHECK_INTERVAL_MS = 300;

let renders: { id: string; phase: string }[] = [];

/** Returns a mock of a module of components/ui, in which a Profiler, named by getId, surrounds the component. */
export function profileComponent(componentName: string, getId: (props) => string) {
  const Component = jest.requireActual(`../../src/components/ui/${componentName}`)[componentName];

  function ProfiledComponent(props) {
    const id = getId(props);
    return (
      <Profiler id={id} onRender={(_id, phase) => renders.push({ id, phase })}>
        <Component {...props} />
      </Profiler>
    );
  }

  return { [componentName]: ProfiledComponent };
}

async function waitUntilIdle() {
  let renderCount: number;
  let wasRequestPending: boolean;
  do {
    renderCount = renders.length;
    wasRequestPending = hasPendingRequests();
    await sleep(IDLE_CHECK_INTERVAL_MS);
  } while (wasRequestPending || hasPendingRequests() || renders.length > renderCount);
}

/** Lists each re-render of a profiled component that action and its requests cause. Mounts are left out. */
export async function listRerenders(action: () => unknown) {
  await waitUntilIdle();
  renders = [];
  await action();
  await waitUntilIdle();
  return renders.filter(({ phase }) => phase !== 'mount').map(({ id }) => id);
}
