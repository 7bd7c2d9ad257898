import { account } from './account';
import { attendance } from './attendance';
import { audit } from './audit';
import { board } from './board';
import { chat } from './chat';
import { common } from './common';
import { overview } from './overview';
import { queue } from './queue';
import { refusals } from './refusals';
import { settings } from './settings';
import { settlement } from './settlement';
import { sync } from './sync';

export const en = {
  account,
  attendance,
  audit,
  board,
  chat,
  common,
  overview,
  queue,
  refusals,
  settings,
  settlement,
  sync,
};
