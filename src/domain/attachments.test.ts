import { createPhoto } from '../../dev/testing/supportFactories';
import { validatePhotos } from './attachments';

const TEN_MEGABYTES = 10 * 1024 * 1024;

describe('validatePhotos', () => {
  it('accepts a photo of exactly 10 MB', () => {
    const photo = createPhoto({ byteCount: TEN_MEGABYTES });

    expect(validatePhotos([photo], 0).accepted).toEqual([photo]);
  });

  it('refuses a photo of 10 MB plus one byte', () => {
    const photo = createPhoto({ byteCount: TEN_MEGABYTES + 1 });

    expect(validatePhotos([photo], 0).refused).toEqual([{ photo, problem: 'tooLarge' }]);
  });

  it('refuses a type other than JPEG and PNG', () => {
    const photo = createPhoto({ mimeType: 'image/heic' });

    expect(validatePhotos([photo], 0).refused).toEqual([{ photo, problem: 'unsupportedType' }]);
  });

  it('accepts the fifth photo and refuses the sixth', () => {
    const [fifth, sixth] = [createPhoto(), createPhoto()];

    expect(validatePhotos([fifth, sixth], 4)).toEqual({
      accepted: [fifth],
      refused: [{ photo: sixth, problem: 'tooMany' }],
    });
  });
});
