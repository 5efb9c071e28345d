import {Ellipsis, Play, VideoOff, X} from 'lucide';

import type {Schemas} from 'data/api/types';
import {chat} from 'i18n/en/chat';
import {common} from 'i18n/en/common';
import {moments as strings} from 'i18n/en/moments';
import {interpolate} from 'i18n/interpolate';
import {formatTime} from 'utils/dates';
import {formatDuration} from 'utils/duration';

import {reportContent} from './api';
import {setAuthorBlocked} from './blockedAuthors';
import {openDialog, showActions} from './dialog';
import {
  createButton,
  createElement,
  createEmptyState,
  createIcon,
  createIconButton,
  type Child,
} from './dom';

type Moment = Schemas['Moment'];

function createHolePill({hole}: Moment): Child {
  return (
    hole !== null &&
    createElement('span', 'pill moment-hole', interpolate(strings.hole, {hole}))
  );
}

function createByline(
  {authorName, createdAt}: Moment,
  ...controls: Child[]
): HTMLElement {
  return createElement(
    'div',
    'moment-byline',
    createElement(
      'div',
      '',
      createElement('p', 'truncated', createElement('strong', '', authorName)),
      createElement('p', 'caption', formatTime(createdAt)),
    ),
    ...controls,
  );
}

function showMomentActions(
  code: string,
  {id, authorId, authorName: name, caption}: Moment,
) {
  showActions(interpolate(strings.player.title, {name}), caption ?? '', [
    {
      label: interpolate(chat.block, {name}),
      onSelect: () => setAuthorBlocked(authorId, true),
    },
    {
      label: strings.actions.report,
      onSelect: () => reportContent(code, 'moment', id),
    },
  ]);
}

export function createMomentTile(
  code: string,
  moment: Moment,
  onPlay: () => void,
): HTMLElement {
  const name = moment.authorName;
  const playButton = createButton('', 'moment-thumbnail', onPlay);
  playButton.append(
    createElement('img', {
      loading: 'lazy',
      src: moment.thumbUrl,
      alt: interpolate(strings.tile.play, {name}),
    }),
    createHolePill(moment) || '',
    createElement(
      'span',
      'pill moment-duration theme-dark',
      createIcon(Play),
      formatDuration(moment.durationSec),
    ),
  );
  return createElement(
    'li',
    'moment-tile',
    playButton,
    createByline(
      moment,
      createIconButton(
        Ellipsis,
        interpolate(strings.tile.options, {name}),
        () => showMomentActions(code, moment),
      ),
    ),
    moment.caption && createElement('p', 'moment-caption', moment.caption),
  );
}

export function openMomentPlayer(moment: Moment): HTMLDialogElement {
  const video = createElement('video', {
    src: moment.videoUrl,
    poster: moment.thumbUrl,
    controls: '',
    autoplay: '',
    loop: '',
    playsinline: '',
  });
  video.addEventListener('error', () =>
    video.replaceWith(
      createEmptyState(
        VideoOff,
        strings.player.failedTitle,
        strings.player.failedMessage,
      ),
    ),
  );
  const dialog = createElement(
    'dialog',
    {
      class: 'moment-player theme-dark',
      'aria-label': interpolate(strings.player.title, {
        name: moment.authorName,
      }),
    },
    createByline(
      moment,
      createHolePill(moment),
      createIconButton(X, common.close, () => dialog.close()),
    ),
    video,
    moment.caption && createElement('p', 'moment-caption', moment.caption),
  );
  openDialog(dialog);
  return dialog;
}
