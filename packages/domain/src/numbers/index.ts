export { parseMeterReading } from './numberReadings';
