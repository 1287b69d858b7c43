import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tender-finder/domain/time';
import type { RateLimit } from '../../platform/rate-limit';

// Limits by IP address are high because mobile carriers share addresses.
export const accountRateLimits = {
  failedSignInsByEmail: {
    name: 'failed_sign_ins_by_email',
    maxCount: 10,
    windowMs: 15 * MINUTE_MS,
  },
  failedSignInsByIp: {
    name: 'failed_sign_ins_by_ip',
    maxCount: 100,
    windowMs: 15 * MINUTE_MS,
  },
  wrongPasswordsByUser: {
    name: 'wrong_passwords_by_user',
    maxCount: 10,
    windowMs: 15 * MINUTE_MS,
  },
  accountRequestsByIp: {
    name: 'account_requests_by_ip',
    maxCount: 200,
    windowMs: HOUR_MS,
  },
  hourlyCodesByEmail: {
    name: 'hourly_codes_by_email',
    maxCount: 5,
    windowMs: HOUR_MS,
  },
  dailyCodesByEmail: {
    name: 'daily_codes_by_email',
    maxCount: 12,
    windowMs: DAY_MS,
  },
} satisfies Record<string, RateLimit>;
