import { t, tn } from '@pelota/rules/language';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { outcomeChanged, selectOutcome } from '../../../state/signInSlice';

const noLongerSignedIn = fullNames =>
  tn(fullNames.length, '{{names}} is no longer signed in', '{{names}} are no longer signed in', {
    names: fullNames.join(', '),
  });

/** Someone who was alone at their address is given no `fullName`. */
const WORDS = {
  erased: ({ fullName }) =>
    fullName
      ? [
          t('The account of {{fullName}} is erased', { fullName }),
          t('The others at this address stay signed in.'),
        ]
      : [t('Your account is erased'), t('You can go on browsing as a guest.')],
  notErased: ({ fullName, message }) => [
    fullName
      ? t('The account of {{fullName}} is not erased', { fullName })
      : t('Your account is not erased'),
    message,
  ],
  endedFirst: ({ fullName }) => [
    fullName ? noLongerSignedIn([fullName]) : t('You are not signed in'),
    t(
      'The sign-in had already ended, so this phone erased nothing. If the account still exists, sign in to it again to erase it.',
    ),
  ],
  inDoubt: () => [
    t('The account may be erased'),
    t('No answer came. If it is erased, the app will say so once it has a signal.'),
  ],
  ended: ({ fullNames }) => [
    noLongerSignedIn(fullNames),
    t('Their account has changed, or the sign-in has lapsed. Unsent reports stay on this phone.'),
  ],
};

/** Says what became of an account or a sign-in, on whichever screen it is found out. */
export function Outcome() {
  const dispatch = useDispatch();
  const outcome = useSelector(selectOutcome);
  if (!outcome) return null;
  const [title, line] = WORDS[outcome.kind](outcome);
  return <Dialog title={title} line={line} onClose={() => dispatch(outcomeChanged(null))} />;
}
