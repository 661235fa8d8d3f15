export * from './Screen';
export { ScrollToViewContext } from './scrollToView';
export * from './usePullToRefresh';
