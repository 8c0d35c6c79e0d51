import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readAllAgain } from '../../api';
import { selectAwake } from '../../state/deviceSlice';

const ASK_AGAIN_MS = 3000;
const ASK_AGAIN_OVERDUE_MS = 60000;

/** Whether a card payment of this invoice, or of this license's renewal, has no answer yet. */
export const isAwaited = ({ payment }) => payment === 'unconfirmed';

/** Keeps reading a list of invoices or licenses while a payment in it is awaited. An answer changes other reads too. */
export function useConfirmations({ data = [], refetch }) {
  const dispatch = useDispatch();
  const [awake, focused] = [useSelector(selectAwake), useIsFocused()];
  const awaited = data.filter(isAwaited);
  const count = awaited.length;
  const pause = awaited.every(each => each.paymentOverdue) ? ASK_AGAIN_OVERDUE_MS : ASK_AGAIN_MS;

  const asking = awake && focused && count > 0;
  useEffect(() => {
    const timer = asking ? setInterval(() => refetch(), pause) : undefined;
    return () => clearInterval(timer);
  }, [asking, pause, refetch]);

  const countBefore = useRef(count);
  useEffect(() => {
    if (focused && count < countBefore.current) dispatch(readAllAgain());
    countBefore.current = count;
  }, [count, focused, dispatch]);
}
