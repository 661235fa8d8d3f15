export const history = {
  search: {
    title: 'Older moves',
    offline: 'You’re offline, so only the moves on this phone were searched.',
    failed: 'Older moves couldn’t be searched. Tap to retry.',
    open: 'Search older moves',
    more: 'Show more',
  },
  export: {
    title: 'Export',
    kind: 'What to export',
    kinds: { expenses: 'Expenses', moves: 'Moves' },
    descriptions: {
      expenses: 'One row per expense, with its driver, move and status',
      moves: 'One row per vehicle, by the move’s planned date',
    },
    dates: 'Dates',
    periods: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
    from: 'From',
    to: 'To',
    counts: {
      expenses_one: '{{count, number}} expense in these dates',
      expenses_other: '{{count, number}} expenses in these dates',
      moves_one: '{{count, number}} move in these dates',
      moves_other: '{{count, number}} moves in these dates',
    },
    empty: 'Nothing to export. Choose other dates.',
    share: 'Share CSV file',
    offline: 'You’re offline. Exporting needs a connection.',
    unavailable: 'The server has a problem. Tap to retry.',
    failed: 'The file couldn’t be downloaded. Check your connection and try again.',
  },
};
