import type { IdKind, VehicleClass } from '@tiedown/domain';

import { foldText } from '../../foldText';

type Keywords<Value> = [RegExp, Value][];

const YES_PATTERN = /^(y|yes|true|t|1|si|s|verdadero)$/;
const NO_PATTERN = /^(n|no|false|f|0|falso)$/;

/** These mean the same under "Inop" as under "Runs". */
const CONDITION_KEYWORDS: Keywords<boolean> = [
  [
    /^(inop|inoperable|non ?op|(non|not) (running|runner|operable|drivable)|does not run|no start)$/,
    true,
  ],
  [/^(op|operable|runs|running|runner|drive?able|runs? (and )?drives?( verified)?)$/, false],
];

/** Whether the vehicle is inoperable, by the column that holds the keyword. */
export const INOPERABLE_KEYWORDS: Record<'isInoperable' | 'isOperable', Keywords<boolean>> = {
  isInoperable: [...CONDITION_KEYWORDS, [YES_PATTERN, true], [/^x$/, true], [NO_PATTERN, false]],
  isOperable: [...CONDITION_KEYWORDS, [YES_PATTERN, false], [NO_PATTERN, true]],
};

export const CLASS_KEYWORDS: Keywords<VehicleClass> = [
  [/\b(other|motorcycle|atv|utv|rv|trailer|equipment|otro|moto)\b/, 'other'],
  [/\b(boat|vessel|yacht|pontoon|barco|bote|lancha)\b/, 'boat'],
  [/\b(aircraft|airplane|plane|helicopter|avion|aeronave)\b/, 'aircraft'],
  [/\b(truck|pick ?up|camion|camioneta)\b/, 'truck'],
  [
    /\b(car|auto|automobile|sedan|coupe|convertible|hatchback|wagon|suv|van|minivan|coche)\b/,
    'car',
  ],
];

export const ID_KIND_KEYWORDS: Keywords<IdKind> = [
  [/^vin$/, 'vin'],
  [/^(hull|hin)\b/, 'hull'],
  [/^tail\b/, 'tail'],
  [/^(other|serial)\b/, 'other'],
];

export function matchKeyword<Value>(keywords: Keywords<Value>, text: string): Value | undefined {
  const words = foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

  return keywords.find(([pattern]) => pattern.test(words))?.[1];
}
