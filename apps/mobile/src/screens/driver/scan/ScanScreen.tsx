import { findScan, type InputMethod, listDueVehicles, type Vehicle } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { Screen } from '@/components/Screen';
import { ForcedDarkTheme } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { usePermission } from '@/hooks/usePermission';
import { useTorch } from '@/hooks/useTorch';
import type { ScreenProps } from '@/navigation/routes';

import { type MoveStop, useDriverStop } from '../shared/useDriverMove';
import { CameraPane } from './CameraPane';
import { ManualPane } from './ManualPane';
import { MatchPane } from './MatchPane';
import { ScannerInput } from './ScannerInput';
import { ScannerPane } from './ScannerPane';
import { ScanProblemSheet } from './ScanProblemSheet';
import { useOpenConditionAfterMatch } from './useOpenConditionAfterMatch';
import { useScanSession } from './useScanSession';

/** Hull and tail numbers have no barcode. */
function getInitialMethod(vehicles: Vehicle[]): InputMethod {
  const lacksBarcode = ({ idKind }: Vehicle) => idKind === 'hull' || idKind === 'tail';

  return vehicles.length > 0 && vehicles.every(lacksBarcode) ? 'manual' : 'camera';
}

function Scanner({ move, stop }: MoveStop) {
  const { t } = useTranslation('driver');
  const isVisible = useIsScreenVisible();
  const cameraPermission = usePermission(useServices().camera.permission);
  const { handlePayload, isSaving, matchedVehicles, problem, dismissProblem } = useScanSession({
    move,
    stop,
  });
  const dueVehicles = listDueVehicles(move, stop.id);
  const [chosenMethod, setChosenMethod] = useState(getInitialMethod(dueVehicles));
  const { isTorchOn, torchAction } = useTorch();
  useOpenConditionAfterMatch({ move, stop }, matchedVehicles, isVisible && problem === null);

  const isCameraDenied = cameraPermission.status === 'denied';
  const inputMethod = chosenMethod === 'camera' && isCameraDenied ? 'manual' : chosenMethod;
  const pane = matchedVehicles.length > 0 ? 'match' : inputMethod;
  const unscannedVehicles = dueVehicles.filter(({ id }) => !findScan(move, id, stop.id));
  const progress = t('scan.progress', {
    scannedCount: dueVehicles.length - unscannedVehicles.length,
    total: dueVehicles.length,
  });
  const switchProps = { isCameraDenied, onSwitch: setChosenMethod };

  const header = (
    <Header
      title={t('scan.title')}
      subtitle={isSaving ? t('scan.saving') : progress}
      backIcon="close"
      actions={pane === 'camera' && cameraPermission.status === 'granted' ? [torchAction] : []}
    />
  );

  return (
    <>
      <ForcedDarkTheme>
        <Screen header={header} isScrollable={pane !== 'camera'} isFullWidth={pane === 'camera'}>
          {pane === 'camera' && isVisible && (
            <CameraPane
              {...switchProps}
              permission={cameraPermission}
              unscannedVehicles={unscannedVehicles}
              isTorchOn={isTorchOn}
              hasProblem={problem !== null}
              onBarcode={(payload) => handlePayload(payload, 'camera')}
            />
          )}
          {pane === 'scanner' && (
            <ScannerPane {...switchProps} unscannedVehicles={unscannedVehicles} />
          )}
          {pane === 'manual' && (
            <ManualPane
              {...switchProps}
              move={move}
              stop={stop}
              onSubmit={(identifier, typedText) => handlePayload(identifier, 'manual', typedText)}
            />
          )}
          {pane === 'match' && <MatchPane vehicles={matchedVehicles} />}
        </Screen>
      </ForcedDarkTheme>
      {isVisible && inputMethod !== 'manual' && (
        <ScannerInput onPayload={(payload) => handlePayload(payload, 'scanner')} />
      )}
      {problem && (
        <ScanProblemSheet
          move={move}
          stop={stop}
          problem={problem}
          unscannedVehicles={unscannedVehicles}
          onClose={dismissProblem}
        />
      )}
    </>
  );
}

export function ScanScreen({ route }: ScreenProps<'Scan'>) {
  const moveStop = useDriverStop(route.params);

  return moveStop ? <Scanner {...moveStop} /> : <MissingMoveScreen />;
}
