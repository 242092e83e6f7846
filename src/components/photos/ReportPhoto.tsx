import { Image, type ImageSource } from 'expo-image';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import GallerySlash from 'iconsax-react-nativejs/dist/cjs/GallerySlash';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { buildAuthorizationHeaders } from '../../api/ApiClient';
import { useAppSelector } from '../../redux/hooks';
import { useRuntime } from '../../services/contexts';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface PhotoReference {
  reportId: string;
  photoId: string;
  /** `awaited`: the report lists the photo, but its author's phone has not uploaded it yet. */
  location: 'phone' | 'server' | 'awaited';
}

interface ReportPhotoProps {
  photo: PhotoReference;
  size: 'thumbnail' | 'card' | 'fullScreen';
  style?: StyleProp<ViewStyle>;
  /** Replaces the placeholder of a photo that did not load. */
  fallback?: ReactNode;
}

function usePhotoSource(
  { reportId, photoId, location }: PhotoReference,
  isThumbnail: boolean,
): ImageSource {
  const { adapters, apiClient } = useRuntime();
  const sessionToken = useAppSelector((state) => state.session.sessionToken);
  return useMemo(() => {
    if (location === 'phone') {
      return { uri: adapters.photoStorage.getPhotoUri(reportId, photoId) };
    }
    const params = isThumbnail ? { size: 'thumbnail' } : {};
    const uri = apiClient.resolveUrl(`/reports/${reportId}/photos/${photoId}`, params);
    return { uri, cacheKey: uri, headers: buildAuthorizationHeaders(sessionToken) };
  }, [adapters, apiClient, sessionToken, reportId, photoId, location, isThumbnail]);
}

export function ReportPhoto({ photo, size, style, fallback }: ReportPhotoProps): ReactNode {
  const { tones } = useTheme();
  const isConnected = useAppSelector((state) => state.device.isConnected);
  const source = usePhotoSource(photo, size === 'thumbnail');
  // A new token or a change of connection makes the failure obsolete, so the image loads again.
  const [failure, setFailure] = useState<{ source: ImageSource; isConnected: boolean }>();
  const hasFailed = failure?.source === source && failure.isConnected === isConnected;

  if (hasFailed && fallback) {
    return fallback;
  }
  const isAwaited = photo.location === 'awaited';
  const failureText = isConnected ? 'Photo did not load' : 'Photo shows when online';
  return (
    <View
      style={[styles.frame, size !== 'fullScreen' && { backgroundColor: tones.gray.fill }, style]}
    >
      {isAwaited || hasFailed ? (
        <>
          <Icon icon={isAwaited ? Clock : GallerySlash} tone="gray" size={24} isBold />
          {size !== 'thumbnail' && (
            <AppText variant="label" tone="gray" isCentered>
              {isAwaited ? 'Photo still to arrive' : failureText}
            </AppText>
          )}
        </>
      ) : (
        <Image
          source={source}
          recyclingKey={photo.photoId}
          contentFit={size === 'fullScreen' ? 'contain' : 'cover'}
          allowDownscaling={size !== 'fullScreen'}
          style={StyleSheet.absoluteFill}
          onError={() => setFailure({ source, isConnected })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: 6, overflow: 'hidden' },
});
