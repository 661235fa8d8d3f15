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
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState<ScanMatch | null>(null);

  async function acceptVehicle(vehicle: Vehicle, saveScan?: () => Promise<void>) {
    acceptedVehicleIds.add(vehicle.id);
    setIsSaving(true);

    try {
      await saveScan?.();
      setProblem(null);
      setMatchedVehicles((vehicles) => [...vehicles, vehicle]);
    } catch (error) {
      acceptedVehicleIds.delete(vehicle.id);
      handleSaveError(error);
    } finally {
      setIsSaving(false);
    }
  }

  function submitScan(vehicle: Vehicle, inputMethod: InputMethod, rawValue: string) {
    return submit('scan', 'create', {
      id: createId(),
      moveId: move.id,
      stopId: stop.id,
      vehicleId: vehicle.id,
      rawValue,
      inputMethod,
      lat: fixRef.current?.lat,
      lon: fixRef.current?.lon,
      scannedAt: getTimestamp(),
    });
  }

  /** `rawValue` differs from `payload` where the driver typed a suffix and confirmed a vehicle. */
  function handlePayload(payload: string, inputMethod: InputMethod, rawValue = payload): void {
    const match = matchScan(move, stop.id, payload);
    if ('vehicle' in match && acceptedVehicleIds.has(match.vehicle.id)) return;

    if (match.status === 'matched') {
      void acceptVehicle(match.vehicle, () => submitScan(match.vehicle, inputMethod, rawValue));
      return;
    }

    // A second scan leads on to the condition report that the first one left open.
    if (
      match.status === 'already_scanned' &&
      !findConditionReport(move, match.vehicle.id, stop.id)
    ) {
      void acceptVehicle(match.vehicle);
      return;
    }

    if (inputMethod === 'camera') {
      if (isUnrelatedBarcode(move, match)) return;
      if (!isConfirmingFrame(payload, clock.now().getTime())) return;
    }

    void notificationAsync(NotificationFeedbackType.Error);
    setProblem(match);
  }

  return {
    handlePayload,
    isSaving,
    matchedVehicles,
    problem,
    dismissProblem: () => setProblem(null),
  };
}
