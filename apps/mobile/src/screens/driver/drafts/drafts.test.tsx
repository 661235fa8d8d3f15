import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildReportItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { pressButton } from '@tiedown/dev/testing/app';
import { addMark, HOOD, LEFT_REAR_DOOR, ROOF, takePhotos } from '@tiedown/dev/testing/app/capture';
import { startAtStop } from '@tiedown/dev/testing/app/startAtStop';

const WITH_REPORT = { buildItems: (ids) => [buildReportItem(ids)] };
const UNSAVED_WARNING = /has changes that aren’t saved/;

test('keeps no draft of a form that was only opened', async () => {
  const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID, WITH_REPORT);
  await openScreen('Condition');
  await fireEventAsync(screen.getByLabelText('Notes'), 'blur');

  await phone.restartApp();
  await openScreen('Condition');

  expect(screen.queryByText(/Draft restored/)).not.toBeOnTheScreen();
});

describe('an unsaved mark', () => {
  let phone, openScreen;

  beforeEach(async () => {
    ({ phone, openScreen } = await startAtStop(PICKUP_STOP_ID, WITH_REPORT));
    await openScreen('Condition');
    await addMark(ROOF, 'Dent');
    await phone.goBack();
    await openScreen('Signature');
  });

  async function discardDraft() {
    await pressButton(UNSAVED_WARNING);
    await pressButton(/Draft restored/);
    await pressButton('Discard draft');
  }

  test('leaves the form when its draft is discarded', async () => {
    await discardDraft();

    expect(screen.queryByText('Dent · Roof')).not.toBeOnTheScreen();
  });

  test('warns the signer until its draft is discarded', async () => {
    await discardDraft();
    await phone.goBack();

    await waitFor(() => expect(screen.queryByText(UNSAVED_WARNING)).not.toBeOnTheScreen());
  });
});

test('says so when the draft cannot be stored', async () => {
  const { phone, openScreen } = await startAtStop(PICKUP_STOP_ID);
  const { drafts } = phone.getRuntime();
  jest.spyOn(drafts, 'saveDraft').mockRejectedValue(new Error('database or disk is full'));
  await openScreen('Condition');

  await addMark(ROOF, 'Dent');

  expect(await screen.findByText(/can’t store your latest changes/)).toBeOnTheScreen();
  expect(screen.getByText('Dent · Roof')).toBeOnTheScreen();
});

test('restores the draft when the process is killed after 7 photos and 3 marks', async () => {
  const { phone, openScreen, getSavedMove, dispatcher } = await startAtStop(PICKUP_STOP_ID);
  await openScreen('Condition');
  await takePhotos(7, 'Add photo: Front');
  for (const point of [HOOD, ROOF, LEFT_REAR_DOOR]) await addMark(point, 'Dent');

  await phone.restartApp();
  await openScreen('Condition');
  await pressButton('Save condition');

  const [{ marks, photoIds }] = (await getSavedMove()).conditionReports;
  expect(marks).toHaveLength(3);
  expect(await Promise.all(photoIds.map((id) => dispatcher.api.get(`/files/${id}`)))).toHaveLength(
    7,
  );
});
