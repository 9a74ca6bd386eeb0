import { VALIDATION_WORDING } from '../shared/validation/wording';
import { admin } from './fr/admin';
import { auth } from './fr/auth';
import { common } from './fr/common';
import { community } from './fr/community';
import { deletion } from './fr/deletion';
import { discovery } from './fr/discovery';
import { errors } from './fr/errors';
import { settings } from './fr/settings';
import { taste } from './fr/taste';

export const french = {
  admin,
  auth,
  common,
  community,
  deletion,
  discovery,
  errors,
  settings,
  taste,
  validation: VALIDATION_WORDING.fr,
};
