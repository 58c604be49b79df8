import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';

// One tab at a time may write. It keeps the lock until another tab asks for it, because waiting
// for a lock would cost every answer a frame.

const LOCK_NAME = 'flowers/writer';
// A tab's writes to localStorage reach the other tabs a moment later than a lock does.
const HANDOVER_MS = 100;

const inTurn = new Mutex();
const requests = new BroadcastChannel(LOCK_NAME);
let releaseLock = null;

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
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    releaseLock();
    releaseLock = null;
  });
}

requests.onmessage = handOver;
// A hidden tab may be frozen, and would then never hear a request.
document.addEventListener('visibilitychange', () => document.hidden && handOver());

export function asOnlyWriter(task) {
  return inTurn.runExclusive(async () => {
    releaseLock ??= await takeLock();
    return task();
  });
}

export function onOtherTabWrite(listener) {
  const onStorage = (event) => listener(event.key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
