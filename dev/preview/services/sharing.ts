import type {SharingService} from 'services/sharing';

/** A desktop browser has no share sheet: links are copied and images downloaded. */
export const previewSharing: SharingService = {
  shareLink: ({url}) => navigator.clipboard.writeText(url),

  async shareImage(view, {fileName}) {
    // Imported on use: it is a fifth of the bundle, and a phone has no such library.
    const {toPng} = await import('html-to-image');
    const link = document.createElement('a');
    // Under react-native-web, a View's ref is its DOM element.
    link.href = await toPng(view as unknown as HTMLElement, {pixelRatio: 3});
    link.download = `${fileName}.png`;
    link.click();
  },
};
