import { assistant, assistantErrors } from './assistant';
import { categories } from './categories';
import { common } from './common';
import { device } from './device';
import { editor } from './editor';
import { indexingErrors } from './indexing';
import { library } from './library';
import { lock, lockErrors } from './lock';
import { partNames } from './partNames';
import { paywall, paywallErrors } from './paywall';
import { record } from './record';
import { recordErrors } from './recordErrors';
import { reminders, remindersErrors } from './reminders';
import { search, searchErrors } from './search';
import { settings } from './settings';
import { startup } from './startup';
import { sync, syncErrors } from './sync';
import { viewer } from './viewer';
import { watermark, watermarkErrors } from './watermark';

export const en = {
  assistant,
  categories,
  common,
  device,
  editor,
  library,
  lock,
  partNames,
  paywall,
  record,
  reminders,
  search,
  settings,
  startup,
  sync,
  viewer,
  watermark,
  /** One message for each `ServiceError` code. */
  errors: {
    ...assistantErrors,
    ...indexingErrors,
    ...lockErrors,
    ...paywallErrors,
    ...recordErrors,
    ...remindersErrors,
    ...searchErrors,
    ...syncErrors,
    ...watermarkErrors,
  },
};
