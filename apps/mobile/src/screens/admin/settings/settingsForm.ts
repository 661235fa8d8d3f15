import {
  type Organisation,
  type OrganisationSettings,
  organisationSettingsSchema,
  shortTextSchema,
} from '@tiedown/domain';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';
import type { z } from 'zod';

export const settingsFormSchema = organisationSettingsSchema.extend({
  newCategory: shortTextSchema,
});
export type SettingsFormValues = z.infer<typeof settingsFormSchema>;

/** Ignores a blank name, and one that is already listed in any letter case. */
export function appendCategory(categories: string[], name: string): string[] {
  const category = name.trim();
  if (category === '') return categories;

  return uniqBy([...categories, category], (entry) => entry.toLowerCase());
}

export function toFormValues(organisation: Organisation): SettingsFormValues {
  return { ...omit(organisation, 'id', 'createdAt'), newCategory: '' };
}

/** A category that was typed but not yet added is saved too. */
export function toSettings({ newCategory, ...settings }: SettingsFormValues): OrganisationSettings {
  return {
    ...settings,
    expenseCategories: appendCategory(settings.expenseCategories, newCategory),
  };
}
