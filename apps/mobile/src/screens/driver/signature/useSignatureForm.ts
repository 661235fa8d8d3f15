import type { Move, SignerRole, Stop } from '@tiedown/domain';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useImageFiles } from '@/hooks/useImageFiles';
import { useSubmit } from '@/hooks/useSubmit';

import { getReviewKey, signatureDraftSchema, signatureFormSchema } from './signatureForm';

export function useSignatureForm(move: Move, stop: Stop, signerRole: SignerRole) {
  const user = useCurrentUser();
  const { viewCapture } = useServices();
  const { importImage } = useImageFiles();
  const { submit, createId, getTimestamp } = useSubmit();
  const inkRef = useRef<View>(null);
  const reviewKey = getReviewKey(move, stop.id);

  const captureForm = useDraftForm({
    draftKey: `signature:${move.id}:${stop.id}:${signerRole}`,
    draftSchema: signatureDraftSchema,
    schema: signatureFormSchema,
    initialValues: {
      signerName: signerRole === 'driver' ? user.displayName : (stop.contactName ?? ''),
      strokes: [],
      reviewKey,
    },
    async saveRecord({ signerName }, options) {
      const imageUri = await viewCapture.captureView(inkRef, { format: 'png' });
      const imageFileId = await importImage(imageUri, 'png');
      const payload = {
        id: createId(),
        moveId: move.id,
        stopId: stop.id,
        signerName,
        signerRole,
        imageFileId,
        signedAt: getTimestamp(),
      };

      await submit('signature', 'create', payload, options);
    },
  });

  // Ink must never be saved under a report that changed after the signer saw it.
  const { getValues, setValue } = captureForm.form;
  useEffect(() => {
    if (getValues('reviewKey') === reviewKey) return;

    setValue('strokes', []);
    setValue('reviewKey', reviewKey);
  }, [getValues, setValue, reviewKey]);

  return { ...captureForm, inkRef };
}
