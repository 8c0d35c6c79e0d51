import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { Office } from './Office.jsx';
import { LanguageGate } from './components/Language.jsx';
import { followNewBuilds } from './newBuilds.js';
import { store } from './store.js';

import './office.css';

followNewBuilds();
createRoot(document.getElementById('office')).render(
  <Provider store={store}>
    <BrowserRouter basename="/office">
      <LanguageGate Page={Office} />
    </BrowserRouter>
  </Provider>,
);
