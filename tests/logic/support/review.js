import { REVIEW_QUEUE } from '../../../src/domain/queue';
import { createSitting } from '../../../src/store/sitting';
import { startWith } from './memoryDevice';

/** The app with a sitting open. `view` is what its screen would show. */
export async function openSitting(records, queue = REVIEW_QUEUE) {
  const app = await startWith(records);
  const { sitting, controls } = createSitting({ ...app, now: app.device.now, queue });
  app.store.subscribe(controls.refresh);
  return {
    ...app,
    sitting,
    controls,

    view() {
      const { shown, left, isRevealed, error } = sitting.getState();
      return { name: shown?.plant.displayName, left, isRevealed, error: error?.code };
    },

    wait(minutes) {
      app.device.wait(minutes);
      return controls.refresh();
    },

    async answerMany(count, result = 'know') {
      for (let given = 0; given < count; given += 1) await controls.answer(result);
    },
  };
}
