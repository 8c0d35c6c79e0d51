export { runLines } from '@pelota/rules/screens/runLine';
