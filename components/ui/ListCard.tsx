import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of list items with dividers between them. It renders nothing without children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const items = Children.toArray(children).filter(isValidElement);
  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <Divider />}
          {item}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
