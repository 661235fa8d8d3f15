export const shell = {
  tabs: {
    today: 'Today',
    activeMove: 'Active move',
    board: 'Board',
    liveMap: 'Map',
    events: 'Events',
    messages: 'Messages',
    more: 'More',
  },
  push: {
    move_assigned: 'New move assigned',
    move_changed: 'Your move has changed',
    move_withdrawn: 'A move is no longer yours',
    handover: '{{subject}} is under way. Open Tiedown now to start sharing your location.',
  },
  restoreFailed:
    'Tiedown couldn’t open its data on this phone. Check that there is free storage, then try again.',
};
