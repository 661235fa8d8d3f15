export * from './StopTimeline';
