import { reminderEntity } from '@tender-finder/domain/agenda';
import { createTableHandler } from '../sync';

export const reminderHandler = createTableHandler(reminderEntity, 'reminder');
