import { useState } from 'react';
import { Linking } from 'react-native';
import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { RetryBanner } from '@/components/sign-in/RetryBanner';
import { Banner, Button, Column, OptionSheet, type SheetOption } from '@/components/ui';
import { useProfilePhoto } from '@/hooks/accounts/useProfilePhoto';
import { useSession } from '@/hooks/session/useSession';
import type { PhotoSource } from '@/lib/media/pick-photo';

type PhotoOption = SheetOption<PhotoSource | 'remove'>;

const SOURCE_OPTIONS: PhotoOption[] = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'gallery', label: 'Choose from gallery', icon: 'image-outline' },
];
const REMOVE_OPTION: PhotoOption = {
  value: 'remove',
  label: 'Remove photo',
  icon: 'trash-can-outline',
  isDestructive: true,
};

export function ProfilePhoto() {
  const { member } = useSession();
  const { changePhoto, removePhoto, retry, isBusy, isCameraDenied, errorMessage } = useProfilePhoto();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Column gap="xs" align="center">
        <MemberAvatar member={member} size={96} />
        <Button
          label="Change photo"
          icon="camera-outline"
          variant="text"
          isLoading={isBusy}
          onPress={() => setIsSheetVisible(true)}
        />
      </Column>
      {isCameraDenied && (
        <Banner
          tone="major"
          icon="camera-off-outline"
          title="Camera access is off"
          message="Photos come from your gallery instead."
          action={{ label: 'Allow', onPress: () => void Linking.openSettings() }}
        />
      )}
      <RetryBanner title="Your photo wasn't changed" message={errorMessage} onRetry={retry} />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Profile photo"
        options={member.photoUrl === null ? SOURCE_OPTIONS : [...SOURCE_OPTIONS, REMOVE_OPTION]}
        onSelect={(choice) => (choice === 'remove' ? removePhoto() : changePhoto(choice))}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
