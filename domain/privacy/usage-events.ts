import { z } from 'zod';

/** Route names. */
const SCREEN_NAMES = [
  'About',
  'AccountDeletion',
  'Agenda',
  'Calculator',
  'Checklist',
  'CompanyDeletion',
  'CompanyProfile',
  'CompanySetup',
  'DeclarationPreview',
  'Declarations',
  'Document',
  'DocumentForm',
  'EmailConfirmation',
  'Find',
  'Funnel',
  'Invitations',
  'LegalDetails',
  'More',
  'Paywall',
  'Reminder',
  'Settings',
  'Subscription',
  'Team',
  'TenderDetail',
  'UnsyncedEdits',
  'Vault',
] as const;

/** An entity's name and a mutation's operation. */
const ACTION_NAMES = [
  'alertProfile.create',
  'alertProfile.update',
  'alertProfile.delete',
  'card.create',
  'card.update',
  'card.delete',
  'company.update',
  'document.create',
  'document.update',
  'document.delete',
  'reminder.create',
  'reminder.update',
  'reminder.delete',
] as const;

/** A closed vocabulary, so that no event can carry content. Other names are not recorded. */
export const usageEventNameSchema = z.enum([...SCREEN_NAMES, ...ACTION_NAMES]);
export type UsageEventName = z.infer<typeof usageEventNameSchema>;

export const MAX_USAGE_BATCH_SIZE = 200;
