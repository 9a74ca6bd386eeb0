import { VALIDATION_WORDING } from '../shared/validation/wording';
import { admin } from './en/admin';
import { auth } from './en/auth';
import { common } from './en/common';
import { community } from './en/community';
import { deletion } from './en/deletion';
import { discovery } from './en/discovery';
import { errors } from './en/errors';
import { settings } from './en/settings';
import { taste } from './en/taste';

export const english = {
  admin,
  auth,
  common,
  community,
  deletion,
  discovery,
  errors,
  settings,
  taste,
  validation: VALIDATION_WORDING.en,
};
