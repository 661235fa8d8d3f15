export * from './DraftBanner';
