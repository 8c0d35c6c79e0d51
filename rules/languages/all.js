// For the server and the phones, which hold every language.
import { ca } from 'date-fns/locale/ca';
import { es } from 'date-fns/locale/es';
import { eu } from 'date-fns/locale/eu';
import { fr } from 'date-fns/locale/fr';
import { addCatalogue } from '../language.js';

import valencian from './ca.json' with { type: 'json' };
import spanish from './es.json' with { type: 'json' };
import basque from './eu.json' with { type: 'json' };
import french from './fr.json' with { type: 'json' };

addCatalogue('ca', valencian, ca);
addCatalogue('es', spanish, es);
addCatalogue('eu', basque, eu);
addCatalogue('fr', french, fr);
