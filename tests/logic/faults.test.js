import * as fc from 'fast-check';
import { answersOf } from '../../src/domain/history';
import { createAppStore } from '../../src/store/createAppStore';
import { plantIdOfPicture } from '../../src/store/format';
import { DAY } from '../support/records';
import { exportedText, restore } from './support/exports';
import { createFaultyRun } from './support/faultyDevice';
import { createDevice, formFor, settle, startAndTidy, startApp } from './support/memoryDevice';

jest.mock('../../src/services/log', () => ({ logError() {} }));

const FAULTS = Number(process.env.FAULTS ?? 1000);
const STEPS_PER_RUN = 60;
const KINDS =
  'add add add edit edit answer answer answer answer undo undo reset delete settings export restore';
const DAMAGED = '{"version":1,"pla';

const oneIn = (times, arbitrary) =>
  fc.tuple(fc.nat(times - 1), arbitrary).map(([roll, value]) => (roll ? null : value));
const faultWithin = (calls) =>
  fc.record({
    atCall: fc.nat(calls),
    // How much of the call took effect, and whether the app hears of the failure or is killed.
    effect: fc.constantFrom('none', 'part', 'all'),
    isKill: fc.boolean(),
  });
const step = fc.record({
  kind: fc.constantFrom(...KINDS.split(' ')),
  erases: oneIn(30, fc.constant(true)),
  pick: fc.nat(),
  flag: fc.boolean(),
  fault: oneIn(2, fc.oneof(faultWithin(5), faultWithin(20))),
  pauses: fc.boolean(),
  flushes: oneIn(4, fc.constant(true)),
  disaster: oneIn(5, fc.constantFrom('emptied', 'damaged', 'crashed')),
  faultAtStart: faultWithin(30),
});

/** The step as a function of the actions, so that it can also be run on a copy without faults. */
function actionFor({ kind, erases, pick, flag }, serial, { records, lastAnswer, lastExport }) {
  const record = records[pick % records.length];
  if (erases) return (actions) => actions.eraseAll();
  if (kind === 'settings') return (actions) => actions.changeSettings({ quietEnd: `0${pick % 10}:00` });
  if (kind === 'restore' && lastExport)
    return (actions) => restore({ actions }, lastExport).then(({ error }) => error && Promise.reject(error));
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

const keysOf = (...maps) => new Set(maps.flatMap((map) => [...map.keys()]));
const soundRow = ({ rows }, key) => (rows.get(key) === DAMAGED ? undefined : rows.get(key));

function expectWhole({ store, device, deck }, truePictures) {
  const { status, unreadableIds } = store.getState();
  const pictures = [...device.files].filter(
    ([imageUri]) => !unreadableIds.includes(plantIdOfPicture(imageUri)),
  );
  const needed = deck().records.map(({ plant }) => [plant.imageUri, truePictures.get(plant.imageUri)]);
  // An empty deck is not tidied.
  expect([status, needed.length > 0 ? pictures.sort() : []]).toEqual(['ready', needed.sort()]);
  for (const record of deck().schedule) {
    const { answeredAt, result } = answersOf(record).at(-1);
    expect([answeredAt, result === 'dontKnow']).toEqual([record.card.lastAnsweredAt, record.card.step === 0]);
  }
}

async function playRun(steps, struck) {
  const device = createDevice();
  const memory = {};
  const truePictures = new Map();
  // What each key may hold after a disaster: every text since the last whose spare had time to be written.
  let allowed;
  let run;
  let app;
  let crash;

  function newRun() {
    run?.kill();
    struck.push(...(run?.struck ?? []));
    run = createFaultyRun(device);
    return run.outside;
  }

  async function launch() {
    app = createAppStore(newRun());
    expectWhole(await startAndTidy(device), truePictures);
    await app.actions.load();
    crash = device.checkpoint();
    const allowedBefore = allowed;
    allowed = new Map([...device.rows.keys()].map((key) => [key, [soundRow(device, key)]]));
    return allowedBefore;
  }

  async function act(each, serial) {
    const action = actionFor(each, serial, { ...memory, records: app.store.getState().deck.records });
    const before = device.clone();
    const { actions, device: intended } = await startApp(device.clone());
    await Promise.allSettled([action(actions)]);
    intended.files.forEach(
      (picture, imageUri) => before.files.has(imageUri) || truePictures.set(imageUri, picture),
    );

    const struckBefore = run.struck.length;
    run.arm(each.fault);
    const confirm = (result) => {
      if (result?.after) memory.lastAnswer = result;
      return 'confirmed';
    };
    const outcome = await Promise.race([action(app.actions).then(confirm, () => 'refused'), run.killed]);
    for (let turn = 0; each.pauses && turn < 20; turn += 1) await settle();
    run.arm(null);

    const isSpared = each.pauses && run.struck.length === struckBefore;
    for (const key of keysOf(before.rows, device.rows, intended.rows)) {
      const [old, meant, stored] = [before, intended, device].map((copy) => soundRow(copy, key));
      expect(outcome === 'confirmed' ? [meant] : [old, meant]).toContain(stored);
      if (old === meant) continue;
      // A plant whose removal was cut off has lost its spare, so a crash just then could set it back.
      if (outcome !== 'confirmed' && meant === undefined) crash = device.checkpoint();
      const isFinal = outcome === 'confirmed' && (isSpared || meant === undefined);
      allowed.set(key, isFinal ? [meant] : [...(allowed.get(key) ?? [undefined]), meant]);
    }
  }

  async function survive({ disaster, pick, faultAtStart }) {
    const outside = newRun();
    const keys = [...device.rows.keys()];
    if (disaster === 'crashed') crash();
    if (disaster === 'emptied') device.rows.clear();
    if (disaster === 'damaged' && keys.length > 0) device.rows.set(keys[pick % keys.length], DAMAGED);
    run.arm(faultAtStart);
    await Promise.race([Promise.allSettled([startAndTidy(outside)]), run.killed]);
    const allowedBefore = await launch();
    for (const key of keysOf(allowedBefore, device.rows))
      expect(allowedBefore.get(key)).toContain(soundRow(device, key));
  }

  await launch();
  for (const [serial, each] of steps.entries()) {
    device.wait(91 * DAY);
    if (each.kind === 'export') memory.lastExport = await exportedText(await startApp(device.clone()));
    await act(each, serial);

    // With its database intact, a restart at this moment changes nothing.
    const copy = device.clone();
    const rows = new Map(copy.rows);
    expectWhole(await startAndTidy(copy), truePictures);
    expect(copy.rows).toEqual(rows);

    if (each.flushes) crash = device.checkpoint();
    if (each.disaster) await survive(each);
    // After a refusal the learner may go on without a restart.
    else if (run.isDead) await launch();
  }
  newRun();
}

test(`${FAULTS} faults, with storage emptied, damaged and set back, lose nothing and bring nothing back`, async () => {
  const run = fc.array(step, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });
  const struck = [];
  for (let seed = 1; struck.length < FAULTS; seed += 1) {
    const [steps] = fc.sample(run, { seed, numRuns: 1, unbiased: true });
    await playRun(steps, struck).catch((cause) =>
      Promise.reject(new Error(`Seed ${seed}: ${cause.message}`, { cause })),
    );
  }
  const writes = [
    'storage.setItem',
    'storage.multiSet',
    'spareFiles.write',
    'spareFiles.remove',
    'pictures.writeBase64',
  ];
  expect([...new Set(struck)]).toEqual(expect.arrayContaining(writes));
}, 1_800_000);
