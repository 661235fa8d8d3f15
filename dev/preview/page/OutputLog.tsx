import type { SharedItem } from '../../fakes/createFakeSharing';
import type { PreviewPhone } from '../createPhone';

function openSharedItem(item: SharedItem): void {
  if ('uri' in item) {
    window.open(item.uri);
    return;
  }

  const blob =
    'text' in item
      ? new Blob([item.text], { type: 'text/plain;charset=utf-8' })
      : new Blob([item.bytes], { type: item.mimeType });
  window.open(URL.createObjectURL(blob));
}

/** Shows the latest of what the app handed to the system. */
export function OutputLog({ phone: { controls, services } }: { phone: PreviewPhone }) {
  const notification = services.notifications.shownNotifications.at(-1);
  const sharedItem = services.sharing.sharedItems.at(-1);
  const openedLink = services.links.openedLinks.at(-1);

  return (
    <>
      <h2>Outside the app</h2>
      <div className="row">
        <button disabled={!notification} onClick={controls.tapLastNotification}>
          Tap notification
        </button>
        <button disabled={!sharedItem} onClick={() => sharedItem && openSharedItem(sharedItem)}>
          Open shared item
        </button>
      </div>
      {notification ? <p>{`${notification.title}: ${notification.body}`}</p> : null}
      {openedLink ? <p>Last opened: {openedLink.app}</p> : null}
    </>
  );
}
