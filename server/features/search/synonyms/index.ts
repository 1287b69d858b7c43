import { APPAREL } from './apparel';
import { CONSTRUCTION } from './construction';
import { FACILITIES } from './facilities';
import { FOOD } from './food';
import { HEALTH } from './health';
import { OFFICE } from './office';
import type { Sector } from './sector';
import { SERVICES } from './services';
import { TECHNOLOGY } from './technology';
import { TRANSPORT } from './transport';

export const SECTORS: Sector[] = [
  APPAREL,
  CONSTRUCTION,
  FACILITIES,
  FOOD,
  HEALTH,
  OFFICE,
  SERVICES,
  TECHNOLOGY,
  TRANSPORT,
];
