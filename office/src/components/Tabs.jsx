import { Activity } from 'react';
import { Link } from 'react-router';
import { Guard } from './Guard.jsx';

/** The address of one of the present page's tabs. */
export const toTab = name => ({ search: `?tab=${name}` });

/**
 * The parts of a page, of which the `current` one is shown. `tabs` maps a name to its `title` and
 * `content`, and perhaps a `count` or a `warning`. A hidden part reads nothing, and keeps its filters
 * and what was typed in it.
 */
export const Tabs = ({ label, tabs, current }) => (
  <>
    <nav className="tabs" aria-label={label}>
      {Object.entries(tabs).map(([name, { title, count, warning }]) => (
        <Link
          key={name}
          to={toTab(name)}
          replace={name === current}
          aria-current={name === current ? 'page' : undefined}
        >
          {title} {count > 0 && <small>{count}</small>}
          {warning && <small className="warning">{warning}</small>}
        </Link>
      ))}
    </nav>
    {Object.entries(tabs).map(([name, { content }]) => (
      <Activity key={name} mode={name === current ? 'visible' : 'hidden'}>
        <Guard>{content}</Guard>
      </Activity>
    ))}
  </>
);
