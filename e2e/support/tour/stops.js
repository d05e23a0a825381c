// Each leg takes a new phone through part of the app, and yields the name of each stop once it is
// in view. A leg is given the `page`, its `server`, what is `typed`, the language's `t`, and
// `shows(key)`, which waits for that string.
import { adding } from './adding.js';
import { busyHome } from './busyHome.js';
import { catchingUp } from './catchingUp.js';
import { checkUp } from './checkUp.js';
import { comingBack } from './comingBack.js';
import { firstDay } from './firstDay.js';
import { puttingRight } from './history.js';
import { importing } from './importing.js';
import { inviting } from './inviting.js';
import { invitedByLink, joiningFullLog } from './joining.js';
import { merging } from './merging.js';
import { siblingsHome } from './siblingsHome.js';
import { troubles } from './troubles.js';

export const LEGS = {
  firstDay,
  adding,
  busyHome,
  siblingsHome,
  inviting,
  invitedByLink,
  joiningFullLog,
  checkUp,
  catchingUp,
  merging,
  comingBack,
  puttingRight,
  importing,
  troubles,
};
