export * from './addresses';
export * from './dates';
export * from './describeNotice';
export * from './formatInitials';
export * from './joinDetails';
export * from './moves';
export * from './numbers';
export * from './vehicles';
