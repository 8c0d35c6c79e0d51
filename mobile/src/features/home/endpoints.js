import { defineEndpoints, read } from '../../api';

export const { readHome } = defineEndpoints({ readHome: read(() => '/me/home') });
