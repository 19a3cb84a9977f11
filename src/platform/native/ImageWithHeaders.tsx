import { Image } from 'react-native';
import type { AuthenticatedImageProps } from '../images';

export function ImageWithHeaders({ url, headers, ...imageProps }: AuthenticatedImageProps) {
  // Android sends `headers` only when `source` is an array.
  return <Image {...imageProps} accessible source={[{ uri: url, headers }]} />;
}
