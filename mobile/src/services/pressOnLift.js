/** The props that make a key act as the finger lifts. A phone's keys already do. */
export const pressOnLift = () => ({});
