import { Image, type ImageLoadEventData, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gradients } from '../../constants/theme';
import { clampValue } from '../../domain/arithmetic';
import { SpeciesIllustration } from '../species/SpeciesIllustration';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;
const ILLUSTRATION_WIDTH = 250;

interface PostPhotoProps {
  /** Null draws the species instead. Undefined is a photo whose URL is not known yet. */
  source: ImageSource | null | undefined;
  speciesId: string | null;
}

/** Shows the whole photo, since a crop would cut off the head or tail of a fish. */
export function PostPhoto({ source, speciesId }: PostPhotoProps): ReactElement {
  const { t } = useTranslation('community');
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  const [loadedUri, setLoadedUri] = useState<string>();
  const hasPhoto = source !== null && source !== failedSource;
  const isLoading = hasPhoto && (!source || source.uri !== loadedUri);

  function showPhoto({ source: { width, height } }: ImageLoadEventData): void {
    setLoadedUri(source?.uri);
    setAspectRatio(clampValue(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO));
  }

  return (
    <LinearGradient
      colors={gradients.water}
      style={[styles.frame, { aspectRatio: hasPhoto ? aspectRatio : MAX_ASPECT_RATIO }]}
    >
      {!hasPhoto && <SpeciesIllustration speciesId={speciesId} width={ILLUSTRATION_WIDTH} />}
      {isLoading && (
        <SpeciesIllustration isSilhouette speciesId={speciesId} width={ILLUSTRATION_WIDTH} />
      )}
      {hasPhoto && source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          // A photo must not stay on another angler's phone after it is unshared.
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel={t('post.photo')}
          style={StyleSheet.absoluteFill}
          onLoad={showPhoto}
          onError={() => setFailedSource(source)}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
