import { deferred, settle } from './memoryDevice';

const SERVICES = ['storage', 'spareFiles', 'journal', 'pictures'];
const firstHalf = (list) => list.slice(0, list.length / 2);
const removeHalf = (map) => firstHalf([...map.keys()]).forEach((key) => map.delete(key));
const forever = () => new Promise(() => {});

/**
 * One run of the app on a device. `arm` sets the fault { atCall, effect, isKill } that strikes one of its next
 * storage or file calls. Once it is killed, none of its calls has any effect.
 */
export function createFaultyRun(device) {
  const partOf = {
    'storage.multiSet': (pairs) => device.storage.multiSet(firstHalf(pairs)),
    'storage.multiRemove': (keys) => device.storage.multiRemove(firstHalf(keys)),
    'spareFiles.removeAll': () => removeHalf(device.spares),
    'pictures.keep': (_uri, imageUri) => device.pictures.keep('half a file', imageUri),
    'pictures.removeAll': () => removeHalf(device.files),
  };
  const killed = deferred();
  let fault = null;
  let calls = 0;

  const run = {
    isDead: false,
    struck: [],
    killed: killed.promise,
    arm: (next) => ([fault, calls] = [next, 0]),
    kill() {
      run.isDead = true;
      killed.resolve('killed');
    },
  };

  const wrap =
    (name, call) =>
    async (...args) => {
      // Slow, so that the next action can begin while a spare is still under way.
      if (name === 'spareFiles.write') await settle();
      if (run.isDead) return forever();
      if (fault?.atCall !== calls++) return call(...args);
      const { effect, isKill } = fault;
      run.struck.push(name);
      if (isKill) run.kill();
      if (effect === 'all') await call(...args);
      if (effect === 'part') await partOf[name]?.(...args);
      return isKill ? forever() : Promise.reject(new Error('injected'));
    };

  run.outside = { ...device };
  for (const service of SERVICES) {
    const methods = Object.entries(device[service]);
    run.outside[service] = Object.fromEntries(
      methods.map(([name, call]) => [name, wrap(`${service}.${name}`, call)]),
    );
  }
  return run;
}
