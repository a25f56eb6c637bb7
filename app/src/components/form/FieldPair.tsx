import { Children, createContext, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Stack';

/** A field that may have only half the width wraps its value in smaller text. */
export const InPairContext = createContext(false);

/** Two short fields side by side. One alone takes the whole width. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement | null {
  const fields = Children.toArray(children).filter(isValidElement);
  if (fields.length === 0) return null;
  return (
    <InPairContext value>
      <Row style={styles.pair}>
        {fields.map((field) => (
          <Column key={field.key} grow>
            {field}
          </Column>
        ))}
      </Row>
    </InPairContext>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
