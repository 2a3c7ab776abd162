import { Image as LocalImage } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Image } from '@/app/api/schema';
import { Column, Icon, Text, Thumbnail, Touchable } from '@/app/components/ui';
import { IMAGE_KINDS } from '@/app/content/imageKinds';
import type { PendingUpload } from '@/app/hooks/photos/useImageUploads';
import { radius, spacing, useColors } from '@/app/styles';

const TILE_SIZE = 100;

export function RemovePhotoButton({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label="Remove photo" onPress={() => onPress()} style={styles.removeButton}>
      <View style={[styles.removeIcon, { backgroundColor: colors.headerBackground }]}>
        <Icon name="close" size={16} color="headerText" />
      </View>
    </Touchable>
  );
}

export function StoredPhotoTile({
  image,
  onRemove,
}: {
  image: Image;
  onRemove: () => void;
}): ReactElement {
  return (
    <View>
      <Thumbnail image={image} title={IMAGE_KINDS[image.kind].label} style={styles.tile} />
      <RemovePhotoButton onPress={onRemove} />
    </View>
  );
}

interface PendingPhotoTileProps {
  upload: PendingUpload<unknown>;
  onRetry: () => void;
  onRemove: () => void;
}

export function PendingPhotoTile({
  upload,
  onRetry,
  onRemove,
}: PendingPhotoTileProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(upload.progress * 100);
  const overlayStyle = [
    StyleSheet.absoluteFill,
    styles.centered,
    { backgroundColor: colors.scrim },
  ];
  return (
    <View style={styles.tile}>
      <LocalImage
        source={upload.uri}
        cachePolicy="none"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {upload.error === undefined ? (
        <Column
          accessible
          role="progressbar"
          aria-label="Uploading"
          aria-valuenow={percentage}
          style={overlayStyle}
        >
          <Text font="semibold" color="headerText" allowFontScaling={false}>
            {percentage}%
          </Text>
          <View
            style={[
              styles.progressBar,
              { width: `${percentage}%`, backgroundColor: colors.accent },
            ]}
          />
        </Column>
      ) : (
        <>
          <Touchable
            aria-label="Retry upload"
            onPress={onRetry}
            style={[overlayStyle, styles.retryButton]}
          >
            <Icon name="refresh" color="headerText" />
            <Text variant="caption" font="semibold" color="headerText" allowFontScaling={false}>
              Retry
            </Text>
          </Touchable>
          <RemovePhotoButton onPress={onRemove} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.field, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  retryButton: { paddingTop: spacing.lg },
  progressBar: { position: 'absolute', left: 0, bottom: 0, height: 4 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.round },
});
