import { t } from '@pelota/rules/language';
import { ErrorBoundary } from 'react-error-boundary';

const Failure = ({ resetErrorBoundary }) => (
  <p role="alert" className="bar">
    {t('This part of the page could not be shown. Nothing that was saved is lost.')}
    <button type="button" className="outline" onClick={() => resetErrorBoundary()}>
      {t('Try again')}
    </button>
  </p>
);

/** Keeps an error in its children from the rest of the page. They are tried again when what they are made `from` changes. */
export const Guard = ({ from, children }) => (
  <ErrorBoundary FallbackComponent={Failure} resetKeys={[from]}>
    {children}
  </ErrorBoundary>
);
