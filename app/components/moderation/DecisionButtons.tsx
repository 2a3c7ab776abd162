import type { ReactElement } from 'react';
import { Button, Column, Notice, Row, type ButtonProps } from '@/app/components/ui';

interface DecisionButtonsProps {
  isOwnItem: boolean;
  secondary: ButtonProps;
  primary: ButtonProps;
}

export function DecisionButtons({
  isOwnItem,
  secondary,
  primary,
}: DecisionButtonsProps): ReactElement {
  if (isOwnItem)
    return <Notice tone="accent" message="This is your own, so another moderator has to decide." />;
  return (
    <Row>
      <Column fill>
        <Button variant="outline" {...secondary} />
      </Column>
      <Column fill>
        <Button {...primary} />
      </Column>
    </Row>
  );
}
