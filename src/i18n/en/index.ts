import {camera} from './camera';
import {chat} from './chat';
import {common} from './common';
import {duels} from './duels';
import {errors} from './errors';
import {home} from './home';
import {howItWorks} from './howItWorks';
import {join} from './join';
import {live} from './live';
import {match} from './match';
import {moments} from './moments';
import {round} from './round';
import {settings} from './settings';
import {settlement} from './settlement';
import {setup} from './setup';
import {share} from './share';
import {subscription} from './subscription';
import {sync} from './sync';
import {watch} from './watch';

export const en = {
  camera,
  chat,
  common,
  duels,
  errors,
  home,
  howItWorks,
  join,
  live,
  match,
  moments,
  round,
  settings,
  settlement,
  setup,
  share,
  subscription,
  sync,
  watch,
};
