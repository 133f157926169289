import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo, type ReactElement } from 'react';

import { useStores } from '../hooks/app-context';
import { ChoiceDialog, type ChoiceRequest } from './choice-dialog';
import { ConfirmDialog, type ConfirmRequest } from './confirm-dialog';
import { NameDialog, type NameRequest } from './name-dialog';

type DialogRenderer<Result> = (onSubmit: (result: Result) => void) => ReactElement;

/**
 * Each promise resolves after its sheet has closed, so the caller can open another sheet or a
 * system picker. A dismissed dialog resolves to `null`, or to `false` for a confirmation.
 */
interface Dialogs {
  /** Shows any sheet that needs callbacks or data that route params cannot hold. */
  openDialog: <Result>(renderDialog: DialogRenderer<Result>) => Promise<Result | null>;
  requestChoice: <const Value extends string | number>(
    request: ChoiceRequest<Value>,
  ) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmRequest) => Promise<boolean>;
  requestName: (request: NameRequest) => Promise<string | null>;
}

export function useDialogs(): Dialogs {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { dialogStore } = useStores();

  return useMemo(() => {
    function openDialog<Result>(renderDialog: DialogRenderer<Result>): Promise<Result | null> {
      const isDialogOpen = dialogStore.getState().dialog !== null;
      if (isDialogOpen) return Promise.resolve(null);

      return new Promise((resolve) => {
        let result: Result | null = null;
        const dialog = renderDialog((submittedResult) => {
          if (result !== null) return;
          result = submittedResult;
          rootNavigation?.goBack();
        });
        dialogStore.setState({ dialog });
        // The next change is DialogRoute clearing the request when it unmounts.
        const unsubscribe = dialogStore.subscribe(() => {
          unsubscribe();
          resolve(result);
        });
        rootNavigation?.navigate('Dialog');
      });
    }

    return {
      openDialog,
      requestChoice: <Value extends string | number>(request: ChoiceRequest<Value>) =>
        openDialog<Value>((onSubmit) => <ChoiceDialog {...request} onSubmit={onSubmit} />),
      requestConfirmation: async (request) =>
        (await openDialog<boolean>((onSubmit) => (
          <ConfirmDialog {...request} onSubmit={onSubmit} />
        ))) ?? false,
      requestName: (request) =>
        openDialog((onSubmit) => <NameDialog {...request} onSubmit={onSubmit} />),
    };
  }, [dialogStore, rootNavigation]);
}
