import auth from './auth.json';
import calls from './calls.json';
import common from './common.json';
import composer from './composer.json';
import conversations from './conversations.json';
import editions from './editions.json';
import emotions from './emotions.json';
import errors from './errors.json';
import friends from './friends.json';
import languages from './languages.json';
import messages from './messages.json';
import notifications from './notifications.json';
import playback from './playback.json';
import profile from './profile.json';
import recording from './recording.json';
import safety from './safety.json';
import search from './search.json';
import settings from './settings.json';
import summaries from './summaries.json';

export const es = {
  auth,
  calls,
  common,
  composer,
  conversations,
  editions,
  emotions,
  errors,
  friends,
  languages,
  messages,
  notifications,
  playback,
  profile,
  recording,
  safety,
  search,
  settings,
  summaries,
};
