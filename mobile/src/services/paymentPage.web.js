import { t } from '@pelota/rules/language';
import { palette } from '../theme';

const FRAME = { flex: 1, border: 0, background: palette.bright };

export function PaymentPage({ url, returnUrl, onReturn }) {
  // A page from another site has no `contentDocument`, so only our own return page is ever seen.
  const onLoad = ({ target }) => target.contentDocument?.URL.startsWith(returnUrl) && onReturn();
  return (
    <iframe title={t('Payment page')} src={url} allow="payment" onLoad={onLoad} style={FRAME} />
  );
}
