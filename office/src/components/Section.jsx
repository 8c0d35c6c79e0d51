import { Guard } from './Guard.jsx';

/** A titled part of a page, or with `page` the page itself. */
export function Section({ title, page, actions, children }) {
  const Heading = page ? 'h1' : 'h2';
  return (
    <section aria-label={title}>
      <div className="bar">
        <Heading>{title}</Heading>
        {actions}
      </div>
      <Guard>{children}</Guard>
    </section>
  );
}
