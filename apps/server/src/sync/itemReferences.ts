import { getItemMoveId, isMoveItem, listItemFileIds, type OutboxItem } from '@tiedown/domain';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

/** Includes the photo ids that the item lists without their details in `photos`. */
export function listReferencedFileIds(item: OutboxItem): string[] {
  const { payload } = item;
  const photoIds = 'photoIds' in payload ? payload.photoIds : [];
  const receiptPhotoId = 'receiptPhotoId' in payload ? payload.receiptPhotoId : null;

  return compact([...listItemFileIds(item), ...photoIds, receiptPhotoId]);
}

function findReferencedUserId({ payload }: OutboxItem): string | null {
  if ('driverId' in payload) return payload.driverId;
  if ('toUserId' in payload) return payload.toUserId;

  return 'authorId' in payload ? payload.authorId : null;
}

/** Lists the ids of every row that applying `items` can read. */
export function listReferences(items: OutboxItem[]) {
  return {
    moveIds: uniq(items.filter(isMoveItem).map(getItemMoveId)),
    messageIds: uniq(items.flatMap((item) => (item.entity === 'message' ? item.payload.id : []))),
    userIds: uniq(compact(items.map(findReferencedUserId))),
    fileIds: uniq(items.flatMap(listReferencedFileIds)),
  };
}
