/** Claims the right to write drafts. A phone runs one copy of the app, which always has it. */
export const claimDrafts = () => ({ isHeld: () => true, release() {} });
