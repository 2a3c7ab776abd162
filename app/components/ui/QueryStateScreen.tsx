import type { ReactElement } from 'react';
import { QueryState, type QueryStateProps } from './QueryState';
import { StackScreen } from './Screen';

/** A whole screen whose data is loading or has failed to load. */
export function QueryStateScreen({
  title,
  ...props
}: QueryStateProps & { title: string }): ReactElement {
  return (
    <StackScreen title={title}>
      <QueryState {...props} />
    </StackScreen>
  );
}
