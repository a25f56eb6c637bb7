import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { View, type ViewProps } from './elements';
import { Row } from './layout/Stack';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card, for a list that draws its rows one by one. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.slice, isFirst ? styles.first : styles.divided, isLast && styles.last]}>{children}</View>;
}

/** A card of a few rows with lines between them. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Row style={useStyles().section}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** Small cards of figures, side by side as far as they fit. */
export function Figures({ figures }: { figures: { label: string; value: string }[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap>
      {figures.map(({ label, value }) => (
        <Card key={label} style={styles.figure}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { backgroundColor: theme.card, borderRadius: radius.l, padding: space.m, gap: space.s },
  slice: { backgroundColor: theme.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l },
  last: { borderBottomLeftRadius: radius.l, borderBottomRightRadius: radius.l },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.line },
  section: { justifyContent: 'space-between', paddingHorizontal: space.xs, paddingTop: space.xs },
  figure: { flexGrow: 1, gap: 0, padding: space.m - space.xs },
}));
