import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** A rounded surface that draws a divider between its children. */
export function Card({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
