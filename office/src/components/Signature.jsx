import { t } from '@pelota/rules/language';
import { storedSignature } from '@pelota/rules/report/signature';

export function Signature({ svg, height }) {
  if (!svg) return null;
  const { viewBox, paths } = storedSignature(svg);
  return (
    <svg role="img" aria-label={t('Signature')} height={height} viewBox={viewBox.join(' ')}>
      <path
        d={paths.join(' ')}
        fill="none"
        stroke="currentColor"
        strokeWidth={1.5}
        vectorEffect="non-scaling-stroke"
      />
    </svg>
  );
}
