import type { AppDependencies } from '../dependencies';
import type { AuthRepository } from './authRepository';

/** What sessions and rate limits need. */
export interface SessionOptions extends Pick<AppDependencies, 'clock'> {
  authRepository: AuthRepository;
}

export type AuthOptions = SessionOptions & Pick<AppDependencies, 'mailer' | 'changeNotifier'>;
