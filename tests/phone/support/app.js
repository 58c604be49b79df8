import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import App from '../../../App';
import { GUARD_MS } from '../../../src/domain/tapGuard';
import { beginStartup } from '../../../src/hooks/useStartup';
import { tapGuard } from '../../../src/hooks/useTapGuard';
import { store } from '../../../src/store';
import { encode, plantKey, SETTINGS_KEY } from '../../../src/store/format';
import { endProcess } from './fakeStorageIos';
import { phone } from './phone';

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

let running = null;
afterEach(() => {
  running = null;
});

export const wait = (milliseconds = GUARD_MS) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function quit() {
  await running?.unmount();
  running = null;
}

/** Starts the app afresh, with nothing in memory from before. */
export async function launch() {
  await quit();
  endProcess();
  store.setState(store.getInitialState(), true);
  tapGuard.accept({ time: -Infinity });
  beginStartup();
  running = await render(<App />);
  await wait();
}

export function install(records, settings) {
  for (const record of records) {
    phone.rows.set(plantKey(record.plant.id), encode(record));
    const file = new File(Paths.document, record.plant.imageUri);
    file.create({ intermediates: true });
    file.writeSync(JSON.stringify({ width: 1280, height: 960 }));
  }
  if (!settings) return;
  phone.rows.set(SETTINGS_KEY, encode({ quietStart: '22:00', quietEnd: '07:00', ...settings }));
  phone.granted.notifications = true;
}

export async function setAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await wait(0);
}

/** A label matches the start of a control's name. Of two alike, the last is the one in front. */
export function control(label, role = 'button') {
  return screen.getAllByRole(role, { name: new RegExp(`^${label}(,|$)`) }).at(-1);
}

export async function tap(...labels) {
  for (const label of labels) {
    await fireEvent.press(control(label));
    await wait();
  }
}

export async function tapText(text) {
  await fireEvent.press(screen.getByText(text));
  await wait();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const storedRecords = () =>
  [...phone.rows].filter(([key]) => key.includes('/plant/')).map(([, text]) => JSON.parse(text));

/** Every file but the records' spare copies. */
export const filesUnder = (folder) =>
  folder
    .list()
    .filter(({ name }) => name !== 'spares')
    .flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry));

export const pendingReminders = () => [...phone.scheduled.values()].map(({ date }) => date);
