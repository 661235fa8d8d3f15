/**
 * For every scroll view that can contain a WebView. Android 12 can crash in its renderer when the
 * overscroll effect stretches a scroll view whose WebView is off screen.
 */
export const WEB_VIEW_SCROLL_PROPS = { overScrollMode: 'never' } as const;
