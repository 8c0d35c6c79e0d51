import { t } from '@pelota/rules/language';
import { FIRST_SHOWN } from '@pelota/rules/screens/profile';
import { useState } from 'react';
import { Section } from '../../../components/Section';

/** A section that shows its first few `items` until asked for the rest, and nothing if it has none. */
export function ShortList({ title, items, children }) {
  const [whole, setWhole] = useState(false);
  if (!items.length) return null;
  const link = items.length > FIRST_SHOWN && {
    title: whole ? t('Show fewer') : t('Show more'),
    onPress: () => setWhole(!whole),
  };
  return (
    <Section title={title} link={link}>
      {(whole ? items : items.slice(0, FIRST_SHOWN)).map(children)}
    </Section>
  );
}
