export * from './BottomSheet';
export { BottomSheetHost } from './BottomSheetHost';
