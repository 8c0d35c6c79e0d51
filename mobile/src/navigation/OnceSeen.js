export { Fragment as OnceSeen } from 'react';
