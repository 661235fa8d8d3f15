import type { DataStore } from './openDataStore';

export function markNoticesSeen(store: DataStore, noticeIds: string[]): Promise<void> {
  return store.commitPatch(({ replica }) => {
    const seenNotices = noticeIds
      .flatMap((id) => replica.notices.get(id) ?? [])
      .filter((notice) => !notice.isSeen)
      .map((notice) => ({ ...notice, isSeen: true }));

    return { notices: { upserts: seenNotices } };
  });
}
