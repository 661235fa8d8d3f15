import { i18n } from '@/locales';
import { common } from '@/locales/en/common';

function isDefaultCategory(category: string): category is keyof typeof common.expenseCategory {
  return Object.keys(common.expenseCategory).includes(category);
}

/** Translates a category that every organisation starts with. Its own ones stay as typed. */
export function formatExpenseCategory(category: string): string {
  return isDefaultCategory(category) ? i18n.t(`expenseCategory.${category}`) : category;
}
