import { i18n } from '../locales/i18n';
import type { ConfirmRequest } from './confirm-dialog';

/** Returns the question that precedes the loss of typed text. `message` says what is lost. */
export function createDiscardRequest(message: string): ConfirmRequest {
  return {
    title: i18n.t('discardTextTitle'),
    message,
    confirmLabel: i18n.t('actions.discard'),
    isDestructive: true,
  };
}
