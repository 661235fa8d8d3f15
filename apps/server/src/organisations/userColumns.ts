import { userSchema } from '@tiedown/domain';

/** The columns of `users` that may leave the server. */
export const USER_COLUMNS = userSchema.keyof().options;
