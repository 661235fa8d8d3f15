export * from './getSelectedRowStyle';
export * from './SplitView';
export * from './useDetailPane';
