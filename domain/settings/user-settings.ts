import { z } from 'zod';
import { defineEntity } from '../sync';

const userSettingsSchema = z.object({
  biometricLock: z.boolean(),
  notifPrefs: z.object({
    alerts: z.boolean(),
    deadlines: z.boolean(),
    documents: z.boolean(),
  }),
  /** Days before a deadline on which to remind; 0 is the day itself. */
  reminderLeadDays: z.array(z.int().min(0).max(90)).max(10),
  emailDigest: z.boolean(),
  shareUsageData: z.boolean(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS: UserSettings = {
  biometricLock: false,
  notifPrefs: { alerts: true, deadlines: true, documents: true },
  reminderLeadDays: [7, 1],
  emailDigest: true,
  shareUsageData: true,
};

export const userSettingsEntity = defineEntity({
  name: 'userSettings',
  scopeKind: 'user',
  fieldsSchema: userSettingsSchema,
  defaults: DEFAULT_USER_SETTINGS,
  label: 'Configurações',
  fieldLabels: {
    biometricLock: 'bloqueio por biometria',
    notifPrefs: 'notificações',
    reminderLeadDays: 'antecedência dos lembretes',
    emailDigest: 'resumo diário por e-mail',
    shareUsageData: 'dados de uso',
  },
});
