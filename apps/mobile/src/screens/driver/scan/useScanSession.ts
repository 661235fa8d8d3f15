import {
  findConditionReport,
  type InputMethod,
  listActiveVehicles,
  matchScan,
  type Move,
  type ScanMatch,
  validateIdentifier,
  type Vehicle,
} from '@tiedown/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationFix } from '@/device/location/types';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSubmit } from '@/hooks/useSubmit';

import type { MoveStop } from '../shared/useDriverMove';
import { createFrameFilter } from './frameFilter';

const FIX_TIMEOUT_MS = 10_000;

/** A door label also carries part and paint barcodes, which the camera reads on its way to the VIN. */
function isUnrelatedBarcode(move: Move, match: ScanMatch): boolean {
  return (
    match.status === 'not_on_move' &&
    validateIdentifier(match.identifier, 'vin').status === 'format_error' &&
    listActiveVehicles(move).every((vehicle) => vehicle.idKind === 'vin')
  );
}

/** Starts looking for a fix at once, so that a scan never waits for the GPS. */
function useFixRef() {
  const { location } = useServices();
  const fixRef = useRef<LocationFix | null>(null);

  useEffect(() => {
    void location.getCurrentFix(FIX_TIMEOUT_MS).then((fix) => {
      fixRef.current = fix;
    });
  }, [location]);

  return fixRef;
}

/** Matches the payloads of one visit to the Scan screen, and records each matched vehicle once. */
export function useScanSession({ move, stop }: MoveStop) {
  const { clock } = useServices();
  const { submit, createId, getTimestamp } = useSubmit();
  const handleSaveError = useSaveErrorHandler();
  const fixRef = useFixRef();
  const [isConfirmingFrame] = useState(createFrameFilter);
  // `move` lags behind while a scan is being saved, and the next frame can arrive before that ends.
  const [acceptedVehicleIds] = useState(() => new Set<string>());
  const [matchedVehicles, setMatchedVehicles] = useState<Vehicle[]>([]);
  const [problem, setProblem] = useState<ScanMatch | null>(null);

  async function acceptVehicle(vehicle: Vehicle, saveScan: () => Promise<void> | undefined) {
    acceptedVehicleIds.add(vehicle.id);

    try {
      await saveScan();
      setProblem(null);
      setMatchedVehicles((vehicles) => [...vehicles, vehicle]);
    } catch (error) {
      acceptedVehicleIds.delete(vehicle.id);
      handleSaveError(error);
    }
  }

  /** `rawValue` differs from `payload` where the driver typed a suffix and confirmed a vehicle. */
  function handlePayload(payload: string, inputMethod: InputMethod, rawValue = payload): void {
    const match = matchScan(move, stop.id, payload);
    if ('vehicle' in match && acceptedVehicleIds.has(match.vehicle.id)) return;

    if (match.status === 'matched') {
      const { lat, lon } = fixRef.current ?? {};
      const scan = {
        id: createId(),
        moveId: move.id,
        stopId: stop.id,
        vehicleId: match.vehicle.id,
        rawValue,
        inputMethod,
        lat,
        lon,
        scannedAt: getTimestamp(),
      };

      void acceptVehicle(match.vehicle, () => submit('scan', 'create', scan));
    } else if (
      match.status === 'already_scanned' &&
      !findConditionReport(move, match.vehicle.id, stop.id)
    ) {
      void acceptVehicle(match.vehicle, () => undefined);
    } else if (
      inputMethod !== 'camera' ||
      (!isUnrelatedBarcode(move, match) && isConfirmingFrame(payload, clock.now().getTime()))
    ) {
      void notificationAsync(NotificationFeedbackType.Error);
      setProblem(match);
    }
  }

  return { handlePayload, matchedVehicles, problem, dismissProblem: () => setProblem(null) };
}
