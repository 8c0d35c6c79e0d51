import { Guard } from './Guard.jsx';
import { Menu } from './Menu.jsx';

/** A titled part of a page, or with `page` the page itself. Its `actions` are in view, and those of its `menu` behind one button. */
export function Section({ title, page, actions, menu, children }) {
  const Heading = page ? 'h1' : 'h2';
  return (
    <section aria-label={title}>
      <div className="bar">
        <Heading>{title}</Heading>
        {actions}
        {menu && <Menu>{menu}</Menu>}
      </div>
      <Guard>{children}</Guard>
    </section>
  );
}
