import { t } from '@pelota/rules/language';

/** Renders `children(data)` for a read, and says when it is loading or has failed. */
export function Loaded({ read: { data, error, refetch }, children }) {
  return (
    <>
      {error && (
        <p role="alert" className="bar">
          {error.message}
          <button type="button" className="outline" onClick={() => refetch()}>
            {t('Try again')}
          </button>
        </p>
      )}
      {data ? children(data) : !error && <p aria-busy="true">{t('Loading')}</p>}
    </>
  );
}
