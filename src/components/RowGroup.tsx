import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card of a few rows with dividers between them. A long list uses `CardList`. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card contentClassName="">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
