import { DAY_MS } from '@/constants/time';

const PROBE_STEP_MS = 60 * DAY_MS;

let probeOffsetMs = 10 * 365 * DAY_MS;

/**
 * Makes `Date` follow a change of the phone's time zone. Hermes caches the zone's offset for the life
 * of the process (facebook/hermes#1751), and resets it only when a cache miss finds another standard
 * offset. Reading the local time of an instant that has never been read causes that miss.
 */
export function refreshTimeZone(): void {
  probeOffsetMs += PROBE_STEP_MS;
  new Date(Date.now() + probeOffsetMs).getHours();
}
