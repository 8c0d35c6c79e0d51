/** Whether figures have sets worth showing. In matches of one set they would only repeat the wins and losses. */
export const countsSets = ({ won, lost, setsWon, setsLost }) => setsWon > won || setsLost > lost;
