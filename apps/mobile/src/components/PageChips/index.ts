export * from './PageChips';
