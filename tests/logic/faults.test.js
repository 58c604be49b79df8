import * as fc from 'fast-check';
import { createAppStore } from '../../src/store/createAppStore';
import { answersOf } from '../../src/domain/history';
import { DAY } from '../support/records';
import { createDevice, deferred, formFor, startApp } from './support/memoryDevice';

const FAULTS = Number(process.env.FAULTS ?? 1000);
const STEPS_PER_RUN = 60;

const fault = fc.record({
  atCall: fc.nat(3),
  // How much of the call took effect, and whether the app hears of the failure or is killed.
  effect: fc.constantFrom('none', 'part', 'all'),
  isKill: fc.boolean(),
});
const step = fc.record({
  kind: fc.constantFrom(
    ...'add add add edit edit answer answer answer answer undo undo reset delete'.split(' '),
  ),
  erases: fc.nat(40).map((roll) => roll === 0),
  pick: fc.nat(),
  flag: fc.boolean(),
  fault: fc.option(fault, { freq: 3 }),
});

/** The device's storage and file calls, with `plan.fault` striking the one it names. */
function withFaults(device, plan) {
  const partOf = {
    multiRemove: (keys) => device.storage.multiRemove(keys.slice(0, keys.length / 2)),
    keep: (_uri, imageUri) => device.pictures.keep('half a file', imageUri),
    removeAll: () => device.files.delete([...device.files.keys()][0]),
  };
  const wrap = (service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, call]) => [
        name,
        async (...args) => {
          if (plan.fault?.atCall !== plan.calls++) return call(...args);
          plan.struck = true;
          if (plan.fault.effect === 'all') await call(...args);
          if (plan.fault.effect === 'part') await partOf[name]?.(...args);
          if (!plan.fault.isKill) throw new Error('injected');
          plan.killed.resolve('killed');
          return new Promise(() => {});
        },
      ]),
    );
  return { ...device, storage: wrap(device.storage), pictures: wrap(device.pictures) };
}

/** The step as a function of the actions, so that it can also be run on a copy without faults. */
function actionFor({ kind, erases, pick, flag }, records, lastAnswer, serial) {
  const record = records[pick % records.length];
  if (erases) return (actions) => actions.eraseAll();
  if (kind === 'add' || !record)
    return (actions) => actions.addPlant(`plant-${serial}`, formFor(`Plant ${serial}`));
  if (kind === 'undo' && lastAnswer) return (actions) => actions.undo(lastAnswer);
  const { id } = record.plant;
  if (kind === 'edit')
    return (actions) => actions.editPlant(id, formFor(`Edit ${serial}`, flag ? undefined : null));
  if (kind === 'reset') return (actions) => actions.resetProgress(id);
  if (kind === 'delete') return (actions) => actions.deletePlant(id);
  return (actions) => actions.answer(record.card, flag ? 'know' : 'dontKnow');
}

function expectWhole({ store, device, deck }, pictureOf) {
  expect(store.getState()).toMatchObject({ status: 'ready', unreadableIds: [] });
  for (const record of deck().records) {
    const { plant, card } = record;
    expect(device.files.get(plant.imageUri)).toBe(pictureOf(plant.imageUri));
    if (card.state === 'unsorted') continue;
    const last = answersOf(record).at(-1);
    expect([last.answeredAt, last.result === 'dontKnow']).toEqual([card.lastAnsweredAt, card.step === 0]);
  }
}

async function playRun(steps) {
  const device = createDevice();
  const plan = {};
  const launch = async () => {
    plan.fault = null;
    const app = createAppStore(withFaults(device, plan));
    await app.actions.load();
    return app;
  };
  let app = await launch();
  let lastAnswer = null;
  let struck = 0;

  for (const [serial, each] of steps.entries()) {
    device.wait(91 * DAY);
    const act = actionFor(each, app.store.getState().deck.records, lastAnswer, serial);
    const before = device.clone();
    const intended = await startApp(device.clone());
    await Promise.allSettled([act(intended.actions)]);

    Object.assign(plan, { fault: each.fault, calls: 0, struck: false, killed: deferred() });
    const confirm = (result) => {
      if (result?.after) lastAnswer = result;
      return 'confirmed';
    };
    const outcome = await Promise.race([
      act(app.actions).then(confirm, () => 'refused'),
      plan.killed.promise,
    ]);
    if (plan.struck) struck += 1;

    if (outcome === 'confirmed') expect(device.rows).toEqual(intended.device.rows);
    for (const key of new Set([...before.rows.keys(), ...device.rows.keys()])) {
      expect([before.rows.get(key), intended.device.rows.get(key)]).toContain(device.rows.get(key));
    }
    const pictureOf = (imageUri) =>
      before.files.get(imageUri) ?? intended.device.files.get(imageUri) ?? 'lost';
    const restarted = await startApp(device.clone());
    await restarted.actions.tidyPictures();
    expectWhole(restarted, pictureOf);
    expect(restarted.device.files.size).toBe(restarted.deck().records.length);

    // After a refusal the learner may go on without a restart.
    if (outcome === 'killed') app = await launch();
  }
  return struck;
}

test(`at least ${FAULTS} storage and file faults lose no confirmed action, answer or picture`, async () => {
  const run = fc.array(step, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });
  let struck = 0;
  for (let seed = 1; struck < FAULTS; seed += 1) {
    const [steps] = fc.sample(run, { seed, numRuns: 1, unbiased: true });
    struck += await playRun(steps).catch((cause) =>
      Promise.reject(new Error(`Seed ${seed}: ${cause.message}`, { cause })),
    );
  }
  expect(struck).toBeGreaterThanOrEqual(FAULTS);
}, 1_800_000);
