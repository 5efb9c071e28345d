import type {View} from 'react-native';

/** The system share sheet. A dismissed sheet resolves; only a failure rejects. */
export type SharingService = {
  shareLink(link: {title: string; message: string; url: string}): Promise<void>;
  /** Shares a PNG of `view`, which must set `collapsable={false}`. */
  shareImage(
    view: View,
    image: {title: string; fileName: string},
  ): Promise<void>;
};
