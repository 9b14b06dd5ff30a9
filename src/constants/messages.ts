export const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free some space and try again.';
