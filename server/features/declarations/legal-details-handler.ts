import { legalDetailsEntity } from '@tender-finder/domain/declarations';
import { createTableHandler } from '../sync';

export const legalDetailsHandler = createTableHandler(
  legalDetailsEntity,
  'legalDetails',
);
