import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from '@/app/api/schema';
import { avatarColors } from '@/app/styles';
import { getInitials } from '@/app/utils/text';
import { Column } from './Layout';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size: number;
  /** A person is a circle and a business is a square. */
  shape: 'circle' | 'square';
  image?: Image | null;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ name, size, shape, image }: AvatarProps): ReactElement {
  const frame = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.27),
    backgroundColor: getAvatarColor(name),
  };
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.avatar, frame]}>
      <Text
        font="semibold"
        color="avatarText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {image && <RemoteImage image={image} style={StyleSheet.absoluteFill} />}
    </Column>
  );
}

const styles = StyleSheet.create({ avatar: { overflow: 'hidden' } });
