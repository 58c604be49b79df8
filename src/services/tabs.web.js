import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';

// One tab at a time may write. It keeps the lock until another tab asks for it, because waiting
// for a lock would cost every answer a frame.

const LOCK_NAME = 'flowers/writer';
// A tab's writes to localStorage reach the other tabs a moment later than a lock does.
const HANDOVER_MS = 100;
const IDLE_MS = 1000;
// Writes by another tab are gathered, so that thousands of them are not drawn one by one.
const GATHER_MS = 30;

const inTurn = new Mutex();
const requests = new BroadcastChannel(LOCK_NAME);
let releaseLock = null;
let finishWriting;
let idleTimer;

function takeLock() {
  if (!window.isSecureContext) throw new AppError('insecurePage');
  return new Promise((granted, failed) => {
    navigator.locks.request(LOCK_NAME, () => new Promise(granted)).catch(failed);
    requests.postMessage('wanted');
  });
}

function handOver() {
  return inTurn.runExclusive(async () => {
    if (!releaseLock) return;
    await finishWriting();
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    releaseLock();
    releaseLock = null;
  });
}

// A hidden tab may be frozen, and would then never hear a request.
const handOverIfHidden = () => document.hidden && handOver();

requests.onmessage = handOver;
document.addEventListener('visibilitychange', handOverIfHidden);

/** No other tab writes until `task` is done, and `settled()`, which stands for the writes that it left running. */
export function asOnlyWriter(task, settled) {
  return inTurn.runExclusive(async () => {
    releaseLock ??= await takeLock();
    finishWriting = settled;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handOverIfHidden, IDLE_MS);
    return task();
  });
}

/** Calls `listener` with the keys that other tabs have written. */
export function onOtherTabWrite(listener) {
  const keys = [];
  window.addEventListener('storage', ({ key }) => {
    if (keys.length === 0) setTimeout(() => listener(keys.splice(0)), GATHER_MS);
    keys.push(key);
  });
}
