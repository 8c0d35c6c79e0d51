import * as s from '../../../http/schema.js';
import { MARKS } from './marks.js';

export const marksSchema = s.array(s.object({ kind: s.choice(MARKS), name: s.maybeString }));
