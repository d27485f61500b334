import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmDialog, type Question } from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;
type Asked = Question & { resolve: (goOn: boolean) => void };

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** `if (await confirm({ message, confirmLabel })) …` */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [[asked], setWaiting] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setWaiting((waiting) => [...waiting, { ...question, resolve }])),
    [],
  );
  const answer = (goOn: boolean): void => {
    asked?.resolve(goOn);
    setWaiting((waiting) => waiting.filter((other) => other !== asked));
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked} onAnswer={answer} />}
    </ConfirmContext>
  );
}
