import { useEffect, useEffectEvent, useState } from 'react';
import { Image, View } from 'react-native';
import type { AuthenticatedImageProps } from '../../../src/platform/images';
import { network } from './network';

/** react-native-web's Image sends no headers, so the image is fetched first. */
export function AuthenticatedImage({ url, headers, onError, ...props }: AuthenticatedImageProps) {
  const [objectUrl, setObjectUrl] = useState<string>();

  const loadImage = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const response = await network.fetch(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`GET ${url} returned ${response.status}`);
      }
      const loadedUrl = URL.createObjectURL(await response.blob());
      signal.addEventListener('abort', () => URL.revokeObjectURL(loadedUrl));
      setObjectUrl(loadedUrl);
    } catch {
      if (!signal.aborted) {
        onError?.();
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadImage(controller.signal);
    return () => controller.abort();
  }, [url]);

  return objectUrl ? (
    <Image {...props} source={{ uri: objectUrl }} />
  ) : (
    <View style={props.style} />
  );
}
