import type { Actor, InvitationChoice, User } from '@tiedown/domain';

export interface Account {
  user: User;
  passwordHash: string | null;
}

export interface SessionRecord {
  tokenHash: string;
  userId: string;
  signInMethod: 'password' | 'code';
  createdAt: string;
  expiresAt: string;
}

export interface Session extends Omit<SessionRecord, 'userId'> {
  actor: Actor;
}

export interface OneTimeCode {
  id: string;
  email: string;
  codeHash: string;
  expiresAt: string;
}

export interface RateLimitCounter {
  key: string;
  attemptCount: number;
  /** The end of the window that the first attempt opened. */
  expiresAt: string;
}

export interface PendingInvitation extends InvitationChoice {
  orgId: string;
}

/** The storage of the `auth` plugin. A method that takes `now` ignores rows expired by then. */
export interface AuthRepository {
  /** Commits the writes of `run` together, or none of them if it rejects. */
  runInTransaction<Result>(run: (repository: AuthRepository) => Promise<Result>): Promise<Result>;

  /**
   * Returns the active account of the address, or else its newest deactivated one. In a
   * transaction, the account cannot change until the transaction ends.
   */
  findAccount(email: string): Promise<Account | undefined>;

  /** Ordered by organisation name. */
  listInvitations(email: string, now: string): Promise<PendingInvitation[]>;
  /**
   * Replaces the invitation with an active user. Returns undefined if the invitation no longer
   * exists, or if its address already has an active user.
   */
  acceptInvitation(invitation: PendingInvitation): Promise<User | undefined>;

  insertSession(session: SessionRecord): Promise<void>;
  /** Returns undefined for a session of a deactivated user. Not available in a transaction. */
  findSession(tokenHash: string, now: string): Promise<Session | undefined>;
  extendSession(tokenHash: string, expiresAt: string): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  /** Replaces the previous code of the address. */
  saveCode(code: OneTimeCode): Promise<void>;
  findCode(email: string, now: string): Promise<OneTimeCode | undefined>;
  /** Returns whether this call deleted the code. Of concurrent calls, only one does. */
  deleteCode(code: OneTimeCode): Promise<boolean>;

  /** Counts one attempt atomically. A missing or expired counter restarts, until `expiresAt`. */
  incrementCounter(key: string, now: string, expiresAt: string): Promise<RateLimitCounter>;
  decrementCounter(key: string): Promise<void>;
}
