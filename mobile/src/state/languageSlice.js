import { bestLanguage, followLanguage } from '@pelota/rules/language';
import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'react-native-localize';
import { loadCatalogue } from '../services/catalogues';
import { markLanguage } from '../services/screenReader';

/** `chosen` is null to follow the device. `spoken` is the language on screen, once its messages are here. */
export const languageSlice = createSlice({
  name: 'language',
  initialState: { chosen: null, spoken: null },
  reducers: {
    languageChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectChosenLanguage: state => state.chosen, selectLanguage: state => state.spoken },
});

export const { selectChosenLanguage, selectLanguage } = languageSlice.selectors;

/** Gives whether the language could be loaded. If not, the app stays as it is. */
export const chooseLanguage = chosen => async (dispatch, getState) => {
  const wanted = bestLanguage([chosen ?? '', ...getLocales().map(each => each.languageCode)]);
  const loaded = await loadCatalogue(wanted);
  const spoken = loaded ? wanted : (selectLanguage(getState()) ?? 'en');
  followLanguage(() => spoken);
  markLanguage(spoken);
  dispatch(languageSlice.actions.languageChanged({ spoken, ...(loaded && { chosen }) }));
  return loaded;
};
