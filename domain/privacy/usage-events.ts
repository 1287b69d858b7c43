import { z } from 'zod';

/** Route names. */
const SCREEN_NAMES = [
  'About',
  'AccountDeletion',
  'Agenda',
  'AlertProfile',
  'Alerts',
  'BidItems',
  'BidSheet',
  'Buyer',
  'Buyers',
  'Calculator',
  'Checklist',
  'CompanyDeletion',
  'CompanyProfile',
  'CompanySetup',
  'Competitors',
  'DeclarationPreview',
  'Declarations',
  'Document',
  'DocumentForm',
  'EmailConfirmation',
  'Find',
  'Funnel',
  'Invitations',
  'ItemPrices',
  'LegalDetails',
  'More',
  'Overview',
  'Paywall',
  'PriceLookup',
  'Product',
  'ProductImport',
  'Products',
  'Proposal',
  'Reminder',
  'Settings',
  'Subscription',
  'Supplier',
  'Team',
  'TenderDetail',
  'UnsyncedEdits',
  'Vault',
] as const;

/** An entity's name and a mutation's operation. */
const ACTION_NAMES = [
  'alertProfile.create',
  'alertProfile.delete',
  'alertProfile.update',
  'card.create',
  'card.delete',
  'card.update',
  'company.update',
  'document.create',
  'document.delete',
  'document.update',
  'product.create',
  'product.delete',
  'product.update',
  'reminder.create',
  'reminder.delete',
  'reminder.update',
] as const;

/** A closed vocabulary, so that no event can carry content. Other names are not recorded. */
export const usageEventNameSchema = z.enum([...SCREEN_NAMES, ...ACTION_NAMES]);
export type UsageEventName = z.infer<typeof usageEventNameSchema>;

export const MAX_USAGE_BATCH_SIZE = 200;
