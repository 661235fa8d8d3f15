export * from './testImages';
export * from './testOrganisation';
export * from './testServer';
export * from './testSocket';
export * from './testUser';
export * from './waitForJobs';
