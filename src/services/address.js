// A phone app has no address, and cannot be left by a reload or a closed tab.

export const clearAddress = () => {};

export const holdPage = () => ({ restoreAddress() {}, release() {} });
