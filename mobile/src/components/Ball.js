import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from '../theme';

const SEAM = 'M55 33C69 34 70 41 64 45S59 56 73 57';
const WALL = 'M31 32V75H77';
const FLIGHT = 'M56 69L37 59L47 53.5';

const Stroke = ({ d, tone, width }) => (
  <Path
    d={d}
    fill="none"
    stroke={palette[tone]}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
);

/** A pelota, with its one winding seam. `rebounding` off the front wall it is the logo, which the app's icons repeat. */
export function Ball({ size, rebounding }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={rebounding ? '24 24 60 60' : '47 28 34 34'}
      aria-hidden
    >
      {rebounding && <Stroke d={WALL} tone="bright" width={4} />}
      {rebounding && <Stroke d={FLIGHT} tone="brand" width={2.5} />}
      <Circle cx={64} cy={45} r={15} fill={palette.brand} />
      <Stroke d={SEAM} tone="raised" width={rebounding ? 1.6 : 2.4} />
    </Svg>
  );
}
