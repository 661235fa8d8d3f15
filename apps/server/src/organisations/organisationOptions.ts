import type { AuthOptions } from '../auth/authOptions';
import type { AppDependencies } from '../dependencies';

export type OrganisationOptions = AuthOptions &
  Pick<AppDependencies, 'config' | 'database' | 'jobQueue'>;
