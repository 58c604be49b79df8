// A phone in memory: fakes for the native modules only, with the limits that the real ones have.
// The libraries' own JavaScript runs on top of them.

export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    rows: new Map(),
    storageFault: null,
    willGrant: { camera: true, gallery: true, notifications: true, alarms: true },
    granted: {},
    nextPicture: { width: 4000, height: 3000, gps: true },
    pendingPicture: null,
    channels: new Set(),
    scheduled: new Map(),
    lastResponse: null,
    shared: [],
    uses24hourClock: true,
    timeZone: 'Europe/Paris',
    speaking: null,
    downloads: [],
    onDownload: async () => ({ width: 1024, height: 768 }),
    pickedTime: null,
  });
}

export const permission = (name) => ({ granted: phone.granted[name] === true });

export async function askFor(name) {
  phone.granted[name] = phone.willGrant[name];
  return permission(name);
}
