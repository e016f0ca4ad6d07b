import accounts from './001-accounts';
import places from './002-places';
import dogs from './003-dogs';
import activity from './004-activity';
import media from './005-media';
import notifications from './006-notifications';
import memorials from './007-memorials';
import map from './008-map';
import polls from './009-polls';
import follows from './010-follows';
import moderation from './011-moderation';

/** Applied in the order of their names. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-places': places,
  '003-dogs': dogs,
  '004-activity': activity,
  '005-media': media,
  '006-notifications': notifications,
  '007-memorials': memorials,
  '008-map': map,
  '009-polls': polls,
  '010-follows': follows,
  '011-moderation': moderation,
};
