/** When the stand-in's clock stands: a Wednesday, 11:00 in Madrid. */
export const FIXED_TIME = '2027-03-10T10:00:00.000Z';
