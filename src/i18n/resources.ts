import administration from './en/administration.json';
import approvals from './en/approvals.json';
import auth from './en/auth.json';
import checklists from './en/checklists.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import inventory from './en/inventory.json';
import kiosk from './en/kiosk.json';
import more from './en/more.json';
import notifications from './en/notifications.json';
import photos from './en/photos.json';
import posts from './en/posts.json';
import roster from './en/roster.json';
import settings from './en/settings.json';
import sops from './en/sops.json';
import sync from './en/sync.json';
import team from './en/team.json';
import timeClock from './en/time_clock.json';
import timesheets from './en/timesheets.json';
import venues from './en/venues.json';
import waste from './en/waste.json';

/** One namespace per feature. */
export const englishResources = {
  administration,
  approvals,
  auth,
  checklists,
  common,
  dashboard,
  inventory,
  kiosk,
  more,
  notifications,
  photos,
  posts,
  roster,
  settings,
  sops,
  sync,
  team,
  time_clock: timeClock,
  timesheets,
  venues,
  waste,
};
