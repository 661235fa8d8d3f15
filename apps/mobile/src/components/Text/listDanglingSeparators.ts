import { DETAIL_SEPARATOR } from '@/formatting/joinDetails';

/** Returns the indexes, among all separators in `lines`, of those that start or end their line. */
export function listDanglingSeparators(lines: string[]): number[] {
  const neighbours = lines.flatMap((line) => {
    const segments = line.split(DETAIL_SEPARATOR).map((segment) => segment.trim());

    return segments.slice(1).map((segment, index) => [segments[index], segment]);
  });

  return neighbours.flatMap((pair, index) => (pair.includes('') ? [index] : []));
}
