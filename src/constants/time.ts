export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
/** Taps closer together than this are taken as aimed at the same control. */
export const REPEAT_TAP_MS = 500;
export const RECENT_DAYS = 14;
/** How long the log form offers the time of a back-dated occurrence again. */
export const BACK_DATED_OFFER_MS = 15 * MINUTE_MS;
