import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from './Divider';

/** Puts a divider between its children. Nest it where one component renders several rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </>
  );
}
