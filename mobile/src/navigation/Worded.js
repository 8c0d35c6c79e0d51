import { Fragment, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectInFront } from '../state/deviceSlice';
import { chooseLanguage, selectChosenLanguage, selectLanguage } from '../state/languageSlice';

/** Draws its children once their language is known, and follows the device's. */
export function LanguageGate({ children }) {
  const dispatch = useDispatch();
  const [chosen, inFront] = [useSelector(selectChosenLanguage), useSelector(selectInFront)];
  useEffect(() => {
    dispatch(chooseLanguage(chosen));
  }, [dispatch, chosen, inFront]);
  return useSelector(selectLanguage) && children;
}

/** Draws its children afresh when the language changes. */
export const Worded = ({ children }) => (
  <Fragment key={useSelector(selectLanguage)}>{children}</Fragment>
);
