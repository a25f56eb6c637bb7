import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { createContext, useContext, useState, type ComponentType, type ReactElement } from 'react';

const IsHolding = createContext<(isHolding: boolean) => void>(() => undefined);
const HeldAnswers = createContext<ReadonlyMap<string, unknown> | undefined>(undefined);

/**
 * For a form that works something out from saved data. While its write is unresolved a refresh may already hold that
 * write, and a preview would count it twice. So all that the form loads, and the named props, stay as they were at Save.
 */
export function holdingFigures<Props extends object>(
  Form: ComponentType<Props>,
  ...figures: (keyof Props)[]
): (props: Props) => ReactElement {
  return function HoldingFigures(props) {
    const client = useQueryClient();
    const [isHolding, setIsHolding] = useState(false);
    const [held, setHeld] = useState<{ props: object; answers: Map<string, unknown> }>();
    if (!isHolding && held) setHeld(undefined);
    if (isHolding && !held) {
      const queries = client.getQueryCache().getAll();
      setHeld({
        props: Object.fromEntries(figures.map((name) => [name, props[name]])),
        answers: new Map(queries.map(({ queryHash, state }) => [queryHash, state.data])),
      });
    }
    return (
      <IsHolding value={setIsHolding}>
        <HeldAnswers value={held?.answers}>
          <Form {...props} {...held?.props} />
        </HeldAnswers>
      </IsHolding>
    );
  };
}

export const useFigureHold = (): ((isHolding: boolean) => void) => useContext(IsHolding);

export const useHeldAnswer = <Data,>(key: QueryKey): Data | undefined =>
  useContext(HeldAnswers)?.get(hashKey(key)) as Data | undefined;
