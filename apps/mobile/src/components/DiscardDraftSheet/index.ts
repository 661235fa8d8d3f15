export * from './DiscardDraftSheet';
