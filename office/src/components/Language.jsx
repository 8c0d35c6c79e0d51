import { LANGUAGES, bestLanguage, followLanguage, t } from '@pelota/rules/language';
import { loadCatalogue } from '@pelota/rules/languages/browser';
import { createContext, useContext, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readAgain } from '../api.js';

const STORED_AS = 'office-language';
const Choice = createContext();

/** Draws a `Page` in the chosen language or else the browser's. A change keeps what has been typed. */
export function LanguageGate({ Page }) {
  const [state, setState] = useState({});
  async function choose(chosen) {
    const language = bestLanguage([chosen, ...navigator.languages]);
    if (!(await loadCatalogue(language)))
      return setState(before => ({ language: 'en', chosen: '', ...before, failed: true }));
    followLanguage(() => language);
    localStorage.setItem(STORED_AS, chosen);
    document.documentElement.lang = language;
    document.title = t('Pelota back office');
    setState({ chosen, language });
  }
  useEffect(() => {
    choose(localStorage.getItem(STORED_AS) ?? '');
  }, []);
  return (
    state.language && (
      <Choice value={{ ...state, choose }}>
        <Page />
      </Choice>
    )
  );
}

export function LanguageChoice() {
  const dispatch = useDispatch();
  const { chosen, failed, choose } = useContext(Choice);
  return (
    <>
      <label htmlFor="language">{t('Language')}</label>
      <select
        id="language"
        value={chosen}
        onChange={({ target }) => choose(target.value).then(() => dispatch(readAgain()))}
      >
        <option value="">{t('As on this device')}</option>
        {Object.entries(LANGUAGES).map(([language, name]) => (
          <option key={language} value={language} lang={language}>
            {name}
          </option>
        ))}
      </select>
      {failed && (
        <p role="alert">{t('The server cannot be reached. Check the connection and try again.')}</p>
      )}
    </>
  );
}
