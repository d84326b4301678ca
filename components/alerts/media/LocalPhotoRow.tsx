import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroup, ListRow } from '@/components/ui';
import type { LocalFile } from '@/lib/services/media-store';
import { radii } from '@/lib/theme/tokens';

interface LocalPhotoRowProps {
  photo: LocalFile;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** A photo that only this phone has. */
export function LocalPhotoRow({ photo, ...rowProps }: LocalPhotoRowProps) {
  return (
    <ListGroup>
      <ListRow {...rowProps} leading={<Image source={{ uri: photo.uri }} alt="" style={styles.thumbnail} />} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 48, height: 48, borderRadius: radii.chip } });
