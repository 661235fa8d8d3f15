import type { StackParamList } from '@/navigation/routes';

const KEY_PREFIX = 'capture:';

/** The route that opens a capture form with its draft. */
export type DraftRoute =
  | { name: 'Condition'; params: StackParamList['Condition'] }
  | { name: 'Exception'; params: StackParamList['Exception'] }
  | { name: 'ServiceRecord'; params: StackParamList['ServiceRecord'] }
  | { name: 'Expense'; params: NonNullable<StackParamList['Expense']> };

/** A draft's key is its route, so that every stored draft can be reopened. */
export function getDraftKey({ name, params }: DraftRoute): string {
  const propertyNames = ['name', 'params', ...Object.keys(params).sort()];

  return KEY_PREFIX + JSON.stringify({ name, params }, propertyNames);
}

/** Returns undefined for the key of any other form. */
export function parseDraftKey(key: string): DraftRoute | undefined {
  return key.startsWith(KEY_PREFIX)
    ? (JSON.parse(key.slice(KEY_PREFIX.length)) as DraftRoute)
    : undefined;
}
