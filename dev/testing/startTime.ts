/** A Tuesday, 09:00 in London, which is on UTC in January. */
export const START_TIME = '2027-01-12T09:00:00Z';
