import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './roadDrawings';

function PlusBadge({ palette }: DrawingProps) {
  return (
    <>
      <Circle cx={166} cy={118} r={18} fill={palette.accent} />
      <Path fill="none" stroke={palette.card} strokeWidth={3.5} d="M166 110v16m-8-8h16" />
    </>
  );
}

export function BoardDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Rect transform="translate(72 28)" width={92} height={110} rx={10} />
      <Rect transform="translate(100 20)" width={36} height={16} rx={6} fill={palette.accent} />
      <Path fill="none" d="M92 60v52" strokeWidth={1.5} />
      {[60, 86, 112].map((y) => (
        <G key={y}>
          <Circle cx={92} cy={y} r={6} fill={y === 60 ? palette.accent : palette.card} />
          <Path d={`M108 ${y - 4}h38`} />
          <Path d={`M108 ${y + 5}h22`} stroke={palette.accent} />
        </G>
      ))}
      <PlusBadge palette={palette} />
    </>
  );
}

export function MessagesDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Path d="M66 32h74q12 0 12 12v34q0 12-12 12H88l-18 15V90h-4q-12 0-12-12V44q0-12 12-12Z" />
      <Path fill="none" d="M72 52h60M72 66h34" />
      <Path
        fill={palette.accent}
        d="M124 76h52q12 0 12 12v22q0 12-12 12h-2v14l-17-14h-33q-12 0-12-12V88q0-12 12-12Z"
      />
      {[134, 150, 166].map((cx) => (
        <Circle key={cx} cx={cx} cy={99} r={4} stroke="none" />
      ))}
    </>
  );
}

export function ReceiptsDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Rect
        width={60}
        height={84}
        rx={6}
        fill={palette.accent}
        transform="translate(62 40) rotate(-12 30 42)"
      />
      <Path d="M88 30q0-6 6-6h64q6 0 6 6v106l-12.7-8-12.6 8-12.7-8-12.7 8-12.6-8-12.7 8Z" />
      <Path fill="none" d="M112 42h28M102 62h26m14 0h8m-48 14h20m20 0h8m-48 30h16" />
      <Path fill="none" stroke={palette.accent} strokeDasharray="3 6" d="M102 91h48" />
      <PlusBadge palette={palette} />
    </>
  );
}

export function PeopleDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Circle cx={74} cy={68} r={14} />
      <Path d="M48 122v-8a26 24 0 0 1 52 0v8Z" />
      <Circle cx={166} cy={68} r={14} />
      <Path d="M140 122v-8a26 24 0 0 1 52 0v8Z" />
      <Path fill={palette.accent} d="M84 132v-12a36 33 0 0 1 72 0v12Z" />
      <Path d="m109 89 11 14 11-14" />
      <Circle cx={120} cy={60} r={19} />
      <Path fill={palette.accent} d="M101 55a19 19 0 0 1 38 0h10Z" />
    </>
  );
}

export function SearchDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Rect transform="translate(58 30)" width={96} height={100} rx={10} />
      <Path fill="none" d="M74 52h50M74 70h26M74 88h20m-20 18h26" />
      <Path fill="none" strokeWidth={9} d="m164 110 22 22" />
      <Circle cx={142} cy={88} r={31} fill={palette.accent} />
      <Circle cx={142} cy={88} r={22} />
      <Path fill="none" stroke={palette.accent} d="M129 86a14 14 0 0 1 12-11" />
    </>
  );
}
