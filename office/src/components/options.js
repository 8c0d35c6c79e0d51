import { stageTitle } from '@pelota/rules/competition/stageText';
import { ROLE_TITLES } from '@pelota/rules/text/terms';

/** Options are `[value, title]`. */
export const namedOptions = rows => rows.map(({ id, name }) => [id, name]);

export const roleOptions = roles => roles.map(role => [role, ROLE_TITLES[role]]);

export const stageOptions = stages => stages.map(stage => [stage.id, stageTitle(stage)]);
