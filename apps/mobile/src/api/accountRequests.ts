import {
  type PasswordChange,
  passwordStatusSchema,
  type Profile,
  userSchema,
} from '@tiedown/domain';
import type { AxiosInstance } from 'axios';

import { parseResponse } from './ApiError';
import { NO_CONTENT_CONFIG } from './noContentConfig';

export async function updateProfile(api: AxiosInstance, change: Partial<Profile>) {
  return parseResponse(userSchema, (await api.patch('/account', change)).data);
}

export async function fetchPasswordStatus(api: AxiosInstance) {
  return parseResponse(passwordStatusSchema, (await api.get('/account/password')).data);
}

export async function changePassword(api: AxiosInstance, change: PasswordChange) {
  await api.put('/account/password', change, NO_CONTENT_CONFIG);
}
