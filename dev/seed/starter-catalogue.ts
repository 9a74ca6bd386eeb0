import { join } from 'node:path';

export const STARTER_CATALOGUE = join(__dirname, 'starter-catalogue.csv');
