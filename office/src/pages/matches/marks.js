const MARKS = {
  court: () => 'The court is booked twice.',
  team: name => `${name} is booked twice.`,
  official: name => `${name} is booked twice.`,
  unavailable: name => `${name} is unavailable.`,
  noReferee: () => 'No main referee.',
};

export const markLine = ({ kind, name }) => MARKS[kind](name);
