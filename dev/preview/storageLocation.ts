/** The Cache Storage cache that holds the preview's files. */
export const CACHE_NAME = 'sheaf';
/** URL paths under /device/, which dev/public/file-worker.js serves. */
export const LIBRARY_PATH = '/device/library';
export const CACHE_PATH = '/device/cache';
