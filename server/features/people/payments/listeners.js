import { announceRefunds } from './refunds.js';

export default { memberValidated: announceRefunds };
