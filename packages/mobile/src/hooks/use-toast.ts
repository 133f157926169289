import type { ToastState } from '../stores/toast-store';
import { useStores } from './app-context';

export function useToast(): ToastState['showToast'] {
  return useStores().toastStore.getState().showToast;
}
