import { stageTitle } from '@pelota/rules/stageText';
import { ROLE_TITLES } from '@pelota/rules/terms';

/** Options are `[value, title]`. */
export const namedOptions = rows => rows.map(({ id, name }) => [id, name]);

export const roleOptions = roles => roles.map(role => [role, ROLE_TITLES[role]]);

export const stageOptions = stages => stages.map(stage => [stage.id, stageTitle(stage)]);
