// For the server and the phones, which hold every language.
import { addCatalogue } from '../language.js';

import ca from './ca.json' with { type: 'json' };
import es from './es.json' with { type: 'json' };
import eu from './eu.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };

for (const [language, catalogue] of Object.entries({ ca, es, eu, fr }))
  addCatalogue(language, catalogue);
