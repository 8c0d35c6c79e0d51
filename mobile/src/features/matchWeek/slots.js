import { messages } from '@pelota/rules/language';

export const SLOT_TITLES = messages({ starter: 'Starter', substitute: 'Substitute|noun' });
