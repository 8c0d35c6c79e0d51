export default {
  'registration.validated': () => [
    'Registration validated',
    'The federation has validated your registration.',
  ],
  'registration.rejected': () => [
    'Registration not accepted',
    'Ask the federation or your club what is missing.',
  ],
};
