export const PHOTO_SOURCES = [
  {
    source: 'camera',
    icon: 'camera-outline',
    label: 'Take a photo with the camera',
    shortLabel: 'Camera',
  },
  {
    source: 'library',
    icon: 'image-multiple-outline',
    label: 'Choose photos from the library',
    shortLabel: 'Library',
  },
] as const;
