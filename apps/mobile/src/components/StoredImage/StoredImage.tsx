import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/constants/theme';
import { useImageSource } from '@/hooks/useImageSource';

import { MissingImage } from './MissingImage';
import { useImageRetry } from './useImageRetry';

export interface StoredImageProps {
  fileId: string;
  /** A thumbnail covers its parent, and a full image fits inside it. */
  size: 'thumbnail' | 'full';
  onLoad?: () => void;
  onDisplay?: () => void;
  /** Shown while the file cannot be loaded, in place of the notice with the cause. */
  fallback?: ReactNode;
  /** Drawn over the image. */
  children?: ReactNode;
}

function RetryingImage({ fileId, size, onLoad, onDisplay, fallback, children }: StoredImageProps) {
  const source = useImageSource(fileId, size);
  const { attemptIndex, failureCount, handleLoad, handleError } = useImageRetry();
  const palette = usePalette();
  const [hasLoaded, setHasLoaded] = useState(false);
  const isLoading = !hasLoaded && failureCount === 0;
  const notice = fallback ?? (
    <MissingImage fileId={fileId} isFullSize={size === 'full'} failureCount={failureCount} />
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      {isLoading && size === 'full' && (
        <ActivityIndicator
          size="large"
          color={palette.textSecondary}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        key={attemptIndex}
        testID="stored-image"
        source={source}
        cachePolicy={size === 'thumbnail' ? 'memory-disk' : 'disk'}
        contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
        // A full image keeps its resolution, so that zooming in shows more detail.
        allowDownscaling={size === 'thumbnail'}
        onLoad={() => {
          setHasLoaded(true);
          handleLoad();
          onLoad?.();
        }}
        onError={handleError}
        onDisplay={onDisplay}
        style={StyleSheet.absoluteFill}
      />
      {failureCount > 0 ? notice : children}
    </View>
  );
}

/** Fills its parent with a captured file. One that has not reached the server loads when it does. */
export function StoredImage(props: StoredImageProps) {
  // The key resets the load state when a list recycles a row.
  return <RetryingImage key={props.fileId} {...props} />;
}
