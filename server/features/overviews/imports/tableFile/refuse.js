import { invalid } from '../../../../http/errors.js';

export const refuse = message => invalid({ file: message });
