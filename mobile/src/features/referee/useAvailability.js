import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { useList } from '../../api/hooks';
import { listAvailability, markDay } from './endpoints';

/**
 * The referee's days. A tap shows at once, and taps are sent in order. `failures` has each day whose
 * last tap was not saved, as `[date, error]`.
 */
export function useAvailability() {
  const dispatch = useDispatch();
  const read = useList(listAvailability);
  const [save] = markDay.useMutation();
  const [taps, setTaps] = useState({});
  const queue = useRef(Promise.resolve());

  function mark(date, available) {
    const tap = { available };
    setTaps(all => ({ ...all, [date]: tap }));
    queue.current = queue.current.then(async () => {
      const { error } = await save({ date, body: { available } });
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      setTaps(all => (all[date] === tap ? { ...all, [date]: error && { ...tap, error } } : all));
    });
  }

  const stored = date => read.data?.find(each => each.date === date)?.available ?? true;
  return {
    read,
    mark,
    isAvailable: date => (taps[date] && !taps[date].error ? taps[date].available : stored(date)),
    failures: Object.entries(taps)
      .filter(([date, tap]) => tap?.error && tap.available !== stored(date))
      .map(([date, { error }]) => [date, error]),
  };
}
