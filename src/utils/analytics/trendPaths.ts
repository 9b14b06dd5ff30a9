import type { BucketCoverage } from './trend';

export interface TrendPoint {
  x: number;
  y: number;
  coverage: BucketCoverage;
}

/** SVG path data. A path with nothing to draw is empty. */
export interface TrendPaths {
  solid: string;
  dashed: string;
  /** The region under `solid`. */
  area: string;
}

function createPolyline(points: TrendPoint[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x},${y}`).join('');
}

/** The line is solid between complete buckets, which are consecutive, and dashed on either side. */
export function createTrendPaths(allPoints: TrendPoint[], baselineY: number): TrendPaths {
  const points = allPoints.filter(({ coverage }) => coverage !== 'unlogged');
  const solidPoints = points.filter(({ coverage }) => coverage === 'complete');
  const [firstSolidPoint] = solidPoints;
  if (!firstSolidPoint || solidPoints.length === 1) {
    return { solid: '', dashed: createPolyline(points), area: '' };
  }

  const solid = createPolyline(solidPoints);
  const firstIndex = points.indexOf(firstSolidPoint);
  const lastIndex = firstIndex + solidPoints.length - 1;
  const dashed = [points.slice(0, firstIndex + 1), points.slice(lastIndex)]
    .filter((section) => section.length > 1)
    .map(createPolyline)
    .join('');
  return { solid, dashed, area: `${solid}V${baselineY}H${firstSolidPoint.x}Z` };
}
