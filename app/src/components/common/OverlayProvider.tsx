import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Confirmation, type ConfirmationOptions } from './Confirmation';
import { Menu, type MenuOptions } from './Menu';
import { Overlay } from './Overlay';

interface OverlayActions {
  showMenu: (options: MenuOptions) => void;
  /** Resolves to `false` when the dialog is cancelled or dismissed. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

type OverlayRequest =
  | { variant: 'sheet'; options: MenuOptions }
  | { variant: 'dialog'; options: ConfirmationOptions; resolve: (isConfirmed: boolean) => void };

const OverlayContext = createContext<OverlayActions | null>(null);

interface OverlayProviderProps {
  children: ReactNode;
}

/** Menus and dialogs share one Modal, because iOS cannot present one while it dismisses another. */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const [request, setRequest] = useState<OverlayRequest | null>(null);

  const actions = useMemo((): OverlayActions => {
    function openOverlay(nextRequest: OverlayRequest) {
      Keyboard.dismiss();
      setRequest(nextRequest);
    }
    return {
      showMenu: options => openOverlay({ variant: 'sheet', options }),
      requestConfirmation: options =>
        new Promise(resolve => openOverlay({ variant: 'dialog', options, resolve })),
    };
  }, []);

  function closeOverlay(isConfirmed = false) {
    if (request?.variant === 'dialog') request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <OverlayContext value={actions}>
      {children}
      {request && (
        <Overlay
          variant={request.variant}
          label={request.options.title}
          onClose={() => closeOverlay()}
        >
          {request.variant === 'sheet' ? (
            <Menu {...request.options} onClose={closeOverlay} />
          ) : (
            <Confirmation {...request.options} onClose={closeOverlay} />
          )}
        </Overlay>
      )}
    </OverlayContext>
  );
}

export function useOverlay(): OverlayActions {
  const actions = use(OverlayContext);
  if (!actions) throw new Error('useOverlay requires an OverlayProvider ancestor');
  return actions;
}
