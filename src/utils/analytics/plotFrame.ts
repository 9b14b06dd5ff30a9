import { getBucketPosition } from './chartScale';

/** The data area of a plot, in points from the plot's top left corner. */
export interface PlotFrame {
  left: number;
  right: number;
  top: number;
  bottom: number;
  bucketCount: number;
  /** The value at `top`. */
  maxMinutes: number;
}

export function getBucketX({ left, right, bucketCount }: PlotFrame, bucketIndex: number): number {
  return left + getBucketPosition(bucketIndex, bucketCount) * (right - left);
}

export function getMinutesY({ top, bottom, maxMinutes }: PlotFrame, minutes: number): number {
  return bottom - (minutes / maxMinutes) * (bottom - top);
}

export function findNearestBucketIndex({ left, right, bucketCount }: PlotFrame, x: number): number {
  const position = Math.min(1, Math.max(0, (x - left) / (right - left)));
  return Math.round(position * (bucketCount - 1));
}
