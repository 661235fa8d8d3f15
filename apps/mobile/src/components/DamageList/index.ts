export * from './DamageList';
