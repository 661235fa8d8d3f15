import { useNavigation } from '@react-navigation/native';
import { canCancelMove } from '@tiedown/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column, Columns, useHasColumns } from '@/components/Columns';
import { DraftBanner } from '@/components/DraftBanner';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { formatMoveReference } from '@/formatting';

import { CancelMoveSheet } from '../shared/CancelMoveSheet';
import { AssignmentFields } from './AssignmentFields';
import { ChangesSheet } from './ChangesSheet';
import { CustomerFields } from './CustomerFields';
import type { MoveFormSource } from './initialValues';
import { RoutePreview } from './RoutePreview';
import { SaveButton } from './SaveButton';
import { ScrollTarget } from './ScrollTarget';
import { StopsSection } from './StopsSection';
import { FormScrollContext } from './useFormScroll';
import { useMoveForm } from './useMoveForm';
import { VehiclesSection } from './VehiclesSection';

export function MoveForm(source: MoveFormSource) {
  const { t } = useTranslation(['moveForm', 'review', 'common']);
  const navigation = useNavigation();
  const { form, draftStatus, saveMove, changeLines, dismissChanges, formScroll } =
    useMoveForm(source);
  const [isCancelling, setIsCancelling] = useState(false);
  const hasColumns = useHasColumns();
  const { params, move, original } = source;

  function formatSubtitle(): string | undefined {
    if (move) return formatMoveReference(move);
    if (!original) return undefined;

    const reference = formatMoveReference(original);
    return t(params.followUpOfMoveId ? 'followUpOf' : 'duplicateOf', { reference });
  }

  return (
    <FormProvider {...form}>
      <Screen
        isFullWidth={hasColumns}
        header={
          <Header title={t(move ? 'editTitle' : 'createTitle')} subtitle={formatSubtitle()} />
        }
        banner={
          <>
            <SyncBanner />
            <DraftBanner {...draftStatus} />
          </>
        }
        footer={<SaveButton move={move} isSaving={form.formState.isSubmitting} onSave={saveMove} />}
      >
        <FormScrollContext value={formScroll}>
          <Columns>
            <Column>
              <ScrollTarget id="customer">
                <CustomerFields />
              </ScrollTarget>
              <ScrollTarget id="stops">
                <StopsSection move={move} />
              </ScrollTarget>
            </Column>
            <Column>
              <ScrollTarget id="vehicles">
                <VehiclesSection move={move} />
              </ScrollTarget>
              <ScrollTarget id="assignment">
                <AssignmentFields move={move} />
              </ScrollTarget>
              <RoutePreview move={move} />
              {move && canCancelMove(move) && (
                <Button
                  variant="text"
                  icon="cancel"
                  label={t('review:cancel.action')}
                  onPress={() => setIsCancelling(true)}
                />
              )}
            </Column>
          </Columns>
        </FormScrollContext>
        {move && (
          <CancelMoveSheet
            moveId={move.id}
            isOpen={isCancelling}
            onClose={() => setIsCancelling(false)}
            onCancelled={() => navigation.goBack()}
          />
        )}
        <ChangesSheet lines={changeLines} onClose={dismissChanges} />
      </Screen>
    </FormProvider>
  );
}
