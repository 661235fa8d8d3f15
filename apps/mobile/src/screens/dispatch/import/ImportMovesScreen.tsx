import { useState } from 'react';

import { DiscardGuard } from '@/components/DiscardGuard';

import type { NamedSource } from './importSource';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

export function ImportMovesScreen() {
  const [pastedText, setPastedText] = useState('');
  const [namedSource, setNamedSource] = useState<NamedSource | null>(null);
  const [isImported, setIsImported] = useState(false);

  return (
    <>
      {namedSource ? (
        <PreviewStep
          {...namedSource}
          onChangeSource={() => setNamedSource(null)}
          onImported={() => setIsImported(true)}
        />
      ) : (
        <SourceStep
          pastedText={pastedText}
          onChangeText={setPastedText}
          onSelect={setNamedSource}
        />
      )}
      <DiscardGuard hasChanges={namedSource !== null || pastedText !== ''} isSaved={isImported} />
    </>
  );
}
