import type { DamageMark, VehicleClass } from '@tiedown/domain';
import { useState } from 'react';

import { MarkEditor } from './MarkEditor';

export function useMarkEditor(
  vehicleClass: VehicleClass,
  marks: DamageMark[],
  setMarks: (marks: DamageMark[]) => void,
) {
  const [openIndex, setOpenIndex] = useState<number>();
  const openMark = openIndex === undefined ? undefined : marks[openIndex];
  const closeEditor = () => setOpenIndex(undefined);

  function changeMark(changes: Partial<DamageMark>) {
    setMarks(marks.map((mark, index) => (index === openIndex ? { ...mark, ...changes } : mark)));
  }

  function removeMark() {
    closeEditor();
    setMarks(marks.filter((_, index) => index !== openIndex));
  }

  const overlay = openMark && (
    <MarkEditor
      vehicleClass={vehicleClass}
      marks={marks}
      mark={openMark}
      onChange={changeMark}
      onRemove={removeMark}
      onClose={closeEditor}
    />
  );

  return { overlay, openMark: setOpenIndex };
}
