// On a phone a write that AsyncStorage has confirmed is on the disk, so there is nothing to keep track of.

export async function note() {}

export async function markCaughtUp() {}

export const lostChanges = async () => [];
