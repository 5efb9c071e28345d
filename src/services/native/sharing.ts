import {Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';

import type {SharingService} from 'services/sharing';

export const nativeSharing: SharingService = {
  async shareLink(link) {
    await Share.open({...link, failOnCancel: false});
  },

  async shareImage(view, {title, fileName}) {
    // On Android a temporary capture can land in the external cache, which
    // react-native-share's FileProvider does not expose. A data URI lets
    // react-native-share write the file to the internal cache itself.
    const url = await captureRef(view, {format: 'png', result: 'data-uri'});
    await Share.open({
      title,
      url,
      type: 'image/png',
      // Android appends the extension; iOS uses the name as it is.
      filename: Platform.OS === 'ios' ? `${fileName}.png` : fileName,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
