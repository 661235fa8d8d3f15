export * from './CheckInFlag';
