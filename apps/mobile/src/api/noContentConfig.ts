import type { AxiosRequestConfig } from 'axios';

/** Accepts only status 204, so that a captive portal's 200 does not count as success. */
export const NO_CONTENT_CONFIG: AxiosRequestConfig = { validateStatus: (status) => status === 204 };
