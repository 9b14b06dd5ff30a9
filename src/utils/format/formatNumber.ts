import type { Totals } from '@/types/aggregates';

import { joinCaption } from './formatText';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

interface DurationPart {
  value: string;
  unit: 'h' | 'min';
}

export function formatNumber(value: number): string {
  // Most values need no separator, and Intl is a slow native call on Hermes.
  return value < 1000 ? String(value) : NUMBER_FORMAT.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function splitDuration(exactMinutes: number): DurationPart[] {
  const totalMinutes = Math.round(exactMinutes);
  const hours: DurationPart = { value: formatNumber(Math.floor(totalMinutes / 60)), unit: 'h' };
  const minutes: DurationPart = { value: String(totalMinutes % 60), unit: 'min' };
  if (totalMinutes < 60) return [minutes];
  return totalMinutes % 60 === 0 ? [hours] : [hours, minutes];
}

export function formatDuration(minutes: number): string {
  return splitDuration(minutes)
    .map(({ value, unit }) => `${value} ${unit}`)
    .join(' ');
}

export function formatChangePercent(changePercent: number | null): string {
  if (changePercent === null) return 'n/a';
  if (changePercent === 0) return '0%';
  return `${changePercent < 0 ? '−' : '+'}${formatNumber(Math.abs(changePercent))}%`;
}

/** "23 events, 2 h 41 min". */
export function describeTotals({ count, minutes }: Totals): string {
  return `${formatCount(count, 'event')}, ${formatDuration(minutes)}`;
}

/** "23 events · 2 h 41 min". */
export function formatTotals({ count, minutes }: Totals): string {
  if (count === 0) return 'No events yet';
  return joinCaption(formatCount(count, 'event'), formatDuration(minutes));
}
