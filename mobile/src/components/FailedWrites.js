import { t } from '@pelota/rules/language';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { failuresRead, selectFailures } from '../state/outboxSlice';
import { Dialog } from './Dialog';

const lineOf = ({ subject, message }) =>
  `${subject}\n${message ?? t('No answer came. Check it, and send it again if need be.')}`;

/** Tells the person in front what of theirs failed, on whichever screen they are by then. */
export function FailedWrites() {
  const dispatch = useDispatch();
  const failures = useSelector(selectFailures, shallowEqual);
  if (!failures.length) return null;
  return (
    <Dialog
      title={
        failures.every(failure => failure.message)
          ? t('This did not go through')
          : t('This may not have gone through')
      }
      line={failures.map(lineOf).join('\n\n')}
      onClose={() => dispatch(failuresRead(failures[0].userId))}
    />
  );
}
