/** Sizes in points, with the status bar and home bar of a device of that size. */
export const SCREENS = {
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  430: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  tablet: { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
};

export type ScreenWidth = `${keyof typeof SCREENS}`;
