import { LANGUAGES, t } from '@pelota/rules/language';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OFFLINE } from '../../../api/http';
import { PickerField } from '../../../components/Picker';
import { loadCatalogue } from '../../../services/catalogues';
import { chooseLanguage, selectChosenLanguage } from '../../../state/languageSlice';

const OWN_NAMES = Object.entries(LANGUAGES).map(([value, title]) => ({ value, title }));

export function LanguageChoice() {
  const dispatch = useDispatch();
  const [loaded, setLoaded] = useState(true);
  // Whoever has seen the choice can then make it with no signal.
  useEffect(() => Object.keys(LANGUAGES).forEach(loadCatalogue), []);
  return (
    <PickerField
      label={t('Language')}
      icon="translate"
      options={[{ value: null, title: t('As on this device') }, ...OWN_NAMES]}
      value={useSelector(selectChosenLanguage)}
      error={loaded ? undefined : OFFLINE.message}
      onChange={language => dispatch(chooseLanguage(language)).then(setLoaded)}
    />
  );
}
