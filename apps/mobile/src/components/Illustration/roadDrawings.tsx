import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Palette } from '@/constants/theme';

export interface DrawingProps {
  palette: Palette;
}

function Car({ x, y, fill }: { x: number; y: number; fill: string }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path fill={fill} d="M0 19v-6q0-3 4-4l6-1 7-7h17l9 8 9 2q4 1 4 4v4Z" />
      <Path fill="none" d="M15 9h22M26 2v7" strokeWidth={1.5} />
      <Circle cx={13} cy={20} r={5} />
      <Circle cx={44} cy={20} r={5} />
    </G>
  );
}

export function TruckDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Path fill="none" d="M14 132h196m8 0h10M28 72h132M32 72v36m62-36v36m62-36v36" />
      <Car x={34} y={45} fill={palette.accent} />
      <Car x={99} y={45} fill={palette.card} />
      <Car x={35} y={81} fill={palette.card} />
      <Car x={97} y={81} fill={palette.accent} />
      <Rect transform="translate(24 108)" width={142} height={9} rx={3} />
      <Path d="M165 120V76q0-6 6-6h19q4 0 6 4l8 19 9 3q4 2 4 6v18Z" />
      <Path fill={palette.accent} d="M174 78h15l6 15h-21Z" />
      <Path fill="none" d="M174 101h6m31 4h6" />
      {[46, 68, 144, 196].map((cx) => (
        <G key={cx}>
          <Circle cx={cx} cy={122} r={9} fill={palette.primary} />
          <Circle cx={cx} cy={122} r={3.5} stroke="none" />
        </G>
      ))}
    </>
  );
}

export function MapDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Path d="m54 56 44-12 44 12 44-12v78l-44 12-44-12-44 12Z" />
      <Path fill="none" d="M98 44v78m44-66v78" strokeWidth={1.5} />
      <Path
        fill="none"
        stroke={palette.accent}
        strokeWidth={4}
        strokeDasharray="1 8"
        d="M74 110c12-30 32-26 44-14s32 12 42-12"
      />
      <Circle cx={74} cy={110} r={6} fill={palette.accent} />
      <Path
        fill={palette.accent}
        d="M161 80c-11-14-19-24-19-35a19 19 0 0 1 38 0c0 11-8 21-19 35Z"
      />
      <Circle cx={161} cy={45} r={7} />
    </>
  );
}

export function OfflineDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Path d="M82 112a25 25 0 0 1-3-50 37 37 0 0 1 70-7 29 29 0 0 1 11 57Z" />
      <Path
        fill="none"
        stroke={palette.accent}
        strokeWidth={4}
        d="M96 78a33 33 0 0 1 46 0m-37 10a20 20 0 0 1 28 0"
      />
      <Circle cx={119} cy={99} r={4} fill={palette.accent} stroke="none" />
      <Circle cx={168} cy={112} r={19} fill={palette.warningContainer} stroke={palette.warning} />
      <Path fill="none" stroke={palette.warning} strokeWidth={3} d="m161 105 14 14m0-14-14 14" />
    </>
  );
}

export function ConeDrawing({ palette }: DrawingProps) {
  return (
    <>
      <Path fill="none" d="M48 134h132m8 0h10" />
      <Path fill={palette.accent} d="m82 124 25-88q1-4 5-4h4q4 0 5 4l25 88Z" />
      <Path d="m100 60-5 18h38l-5-18Zm-9 33-4 15h54l-4-15Z" />
      <Rect transform="translate(70 124)" width={88} height={10} rx={3} />
      <Circle cx={170} cy={56} r={19} fill={palette.warningContainer} stroke={palette.warning} />
      <Path fill="none" stroke={palette.warning} strokeWidth={3.5} d="M170 46v12m0 8v.1" />
    </>
  );
}
