export * from './ReportReadings';
