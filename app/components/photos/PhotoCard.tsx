import type { ReactElement, ReactNode } from 'react';
import type { Image } from '@/app/api/schema';
import { Button, Card, Column, Row, Text } from '@/app/components/ui';
import { IMAGE_KINDS } from '@/app/content/imageKinds';

interface PhotoCardProps {
  kind: Image['kind'];
  canAdd: boolean;
  onAdd: () => void;
  children: ReactNode;
}

/** A card that asks for the photos of one kind. */
export function PhotoCard({ kind, canAdd, onAdd, children }: PhotoCardProps): ReactElement {
  const { label, hint } = IMAGE_KINDS[kind];
  return (
    <Card gap="md">
      <Row gap="md">
        <Column fill>
          <Text variant="subheading">{label}</Text>
          <Text variant="small" color="textMuted">
            {hint}
          </Text>
        </Column>
        {canAdd && (
          <Button
            label="Add"
            accessibilityLabel={`Add ${label.toLowerCase()}`}
            icon="camera-outline"
            variant="outline"
            size="small"
            onPress={onAdd}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
