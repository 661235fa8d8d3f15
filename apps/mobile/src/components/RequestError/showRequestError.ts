import { translateRequestError } from '@/api/translateRequestError';
import { showToast } from '@/components/Toast';

export function showRequestError(error: unknown): void {
  showToast(translateRequestError(error), 'error');
}
