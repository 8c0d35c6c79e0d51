import { t } from '@pelota/rules/language';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { outcomeChanged, selectOutcome } from '../../../state/signInSlice';

/** Someone who was alone at their address is given no `fullName`. */
const WORDS = {
  erased: ({ fullName }) =>
    fullName
      ? [
          t('The account of {{fullName}} is erased', { fullName }),
          t('The others at this address stay signed in.'),
        ]
      : [t('Your account is erased'), t('You can go on browsing as a guest.')],
  notErased: ({ message }) => [t('Your account is not erased'), message],
  inDoubt: () => [
    t('The account may be erased'),
    t('No answer came. If it is erased, the app will say so once it has a signal.'),
  ],
  ended: ({ fullName }) => [
    t('{{fullName}} is no longer signed in', { fullName }),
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
