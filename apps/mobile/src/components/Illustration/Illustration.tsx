import Svg, { Circle, G, Path } from 'react-native-svg';

import { useIsNarrow, usePalette } from '@/constants/theme';

import {
  BoardDrawing,
  MessagesDrawing,
  PeopleDrawing,
  ReceiptsDrawing,
  SearchDrawing,
} from './officeDrawings';
import { ConeDrawing, MapDrawing, OfflineDrawing, TruckDrawing } from './roadDrawings';

const DRAWINGS = {
  truck: TruckDrawing,
  board: BoardDrawing,
  messages: MessagesDrawing,
  map: MapDrawing,
  receipts: ReceiptsDrawing,
  people: PeopleDrawing,
  search: SearchDrawing,
  offline: OfflineDrawing,
  error: ConeDrawing,
};

const NARROW_SCALE = 0.75;

export type IllustrationName = keyof typeof DRAWINGS;

/** A line drawing on a tinted backdrop. Drawings inherit the stroke and fill that are set here. */
export function Illustration({ name }: { name: IllustrationName }) {
  const palette = usePalette();
  const scale = useIsNarrow() ? NARROW_SCALE : 1;
  const Drawing = DRAWINGS[name];

  return (
    <Svg aria-hidden width={240 * scale} height={160 * scale} viewBox="0 0 240 160">
      <Path
        fill={palette.primaryContainer}
        d="M38 86C32 46 70 12 120 10s90 26 86 68-30 72-84 72-79-24-84-64Z"
      />
      <Circle cx={214} cy={36} r={6} fill={palette.primaryContainer} />
      <Circle cx={24} cy={116} r={4} fill={palette.primaryContainer} />
      <Path d="M30 34v10m-5-5h10" stroke={palette.accent} strokeWidth={2} strokeLinecap="round" />
      <G
        fill={palette.card}
        stroke={palette.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Drawing palette={palette} />
      </G>
    </Svg>
  );
}
