import { Image, type ImageProps } from 'expo-image';

export type PictureProps = Pick<
  ImageProps,
  'style' | 'contentFit' | 'allowDownscaling' | 'onDisplay' | 'onError'
> & {
  uri: string;
  /** Empty where the control around the picture names it. */
  label: string;
};

/** The only way to show a patient's image. It leaves no copy on disk to outlive a purge. */
export const Picture = ({ uri, label, ...props }: PictureProps) => (
  // Taking no touches also keeps a browser's "Save image as" and drag-out away from it.
  <Image
    accessibilityLabel={label}
    cachePolicy="memory"
    pointerEvents="none"
    recyclingKey={uri}
    source={{ uri }}
    transition={0}
    {...props}
  />
);
